import { memo } from "react";
import { useArtworkUploader } from "../../hooks/brief/useArtworkUploader";
import { useBriefForm } from "../../hooks/brief/useBriefForm";
import { BRIEF_STEPS, useBriefSteps } from "../../hooks/brief/useBriefSteps";
import Notice from "../feedback/Notice";
import RestoredDraftNotice from "../forms/RestoredDraftNotice";
import ScrollScreen from "../layout/ScrollScreen";
import BriefFooter from "./BriefFooter";
import DetailsStep from "./DetailsStep";
import LinkStep from "./LinkStep";
import PackageChangeNotice from "./PackageChangeNotice";
import PlanStep from "./PlanStep";
import StepProgress from "./StepProgress";

const STEP_COMPONENTS = [LinkStep, PlanStep, DetailsStep];

const BriefForm = ({ title, copiedCampaign, editedCampaign, ...formOptions }) => {
    const { draft, packages } = formOptions;
    const steps = useBriefSteps(draft.stepIndex);
    const form = useBriefForm({ ...formOptions, steps });
    // Held here, so that uploads continue on any step.
    const uploader = useArtworkUploader("/artwork", (image) => {
        const otherImages = form.getValues("artwork").filter(({ id }) => id !== image.id);
        form.setFields({ artwork: [...otherImages, image] });
    });
    const Step = STEP_COMPONENTS[steps.index];

    return (
        <ScrollScreen
            title={title}
            subtitle={`Step ${steps.index + 1} of ${BRIEF_STEPS.length}`}
            scrollRef={steps.scrollRef}
            footer={
                <BriefFooter
                    form={form}
                    steps={steps}
                    packages={packages}
                    savedTotalCents={editedCampaign?.total_cents}
                    isUploading={uploader.isUploading}
                />
            }
        >
            <StepProgress stepIndex={steps.index} />
            {steps.isInitial && draft.isRestored && (
                <RestoredDraftNotice onStartOver={draft.startOver} />
            )}
            {steps.isInitial && !draft.isRestored && copiedCampaign && (
                <Notice icon="content-copy" message={`Filled in from “${copiedCampaign.title}”.`} />
            )}
            {editedCampaign && (
                <PackageChangeNotice form={form} campaign={editedCampaign} packages={packages} />
            )}
            <Step
                form={form}
                packages={packages}
                uploader={uploader}
                registerField={steps.registerField}
            />
        </ScrollScreen>
    );
};

// Each write to the draft renders BriefLoader.
export default memo(BriefForm);
