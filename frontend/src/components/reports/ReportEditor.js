import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useReportForm } from "../../hooks/reports";
import { useDraft } from "../../hooks/useDraft";
import ActionButton from "../common/ActionButton";
import ErrorNotice from "../feedback/ErrorNotice";
import OfflineHint from "../feedback/OfflineHint";
import RestoredDraftNotice from "../forms/RestoredDraftNotice";
import ButtonRow from "../layout/ButtonRow";
import ScrollScreen from "../layout/ScrollScreen";
import CorrectionButton from "./CorrectionButton";
import ReportFields from "./ReportFields";

const INVALID_FORM_ERROR = { message: "Some fields above need fixing." };

const ReportForm = ({ title, campaign, report, initialValues, storedValues, storeValues }) => {
    const navigation = useNavigation();
    const [isRestored, setIsRestored] = useState(Boolean(storedValues));
    const form = useReportForm({
        campaign,
        report,
        defaultValues: storedValues ?? initialValues,
        onSuccess: ({ id }) => {
            storeValues(null);
            navigation.popTo("ReportView", { id });
        },
    });
    const { subscribe, formState } = form;
    const hasFieldErrors = Object.keys(formState.errors).length > 0;

    useEffect(() => {
        const storeChanges = ({ values }) =>
            storeValues(JSON.stringify(values) === JSON.stringify(initialValues) ? null : values);
        return subscribe({ formState: { values: true }, callback: storeChanges });
    }, [subscribe, storeValues, initialValues]);

    const discardChanges = () => {
        form.reset(initialValues);
        setIsRestored(false);
    };

    return (
        <ScrollScreen
            title={title}
            subtitle={`${campaign.reference} · ${campaign.title}`}
            footer={
                <>
                    <ErrorNotice error={hasFieldErrors ? INVALID_FORM_ERROR : form.error} />
                    <ButtonRow>
                        {report?.status === "published" ? (
                            <CorrectionButton form={form} />
                        ) : (
                            <ActionButton
                                label="Save draft"
                                needsConnection
                                isBusy={form.isSaving}
                                onPress={form.submit}
                            />
                        )}
                    </ButtonRow>
                    <OfflineHint action="save" />
                </>
            }
        >
            {isRestored && <RestoredDraftNotice onStartOver={discardChanges} />}
            <ReportFields form={form} report={report} />
        </ScrollScreen>
    );
};

/** The screen for typing a report. Unsaved input stays on the device, and is restored on return. */
const ReportEditor = (formProps) => {
    const { id } = formProps.report ?? formProps.campaign;
    const [storedValues, storeValues] = useDraft(`report:${id}`);
    if (storedValues === undefined) return null;

    return (
        <ReportForm key={id} storedValues={storedValues} storeValues={storeValues} {...formProps} />
    );
};

export default ReportEditor;
