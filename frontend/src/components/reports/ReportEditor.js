import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useReportForm } from "../../hooks/reports";
import { useDraft } from "../../hooks/useDraft";
import FormFooter from "../forms/FormFooter";
import RestoredDraftNotice from "../forms/RestoredDraftNotice";
import ScrollScreen from "../layout/ScrollScreen";
import CorrectionButton from "./CorrectionButton";
import ReportFields from "./ReportFields";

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
    const { subscribe } = form;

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
                <FormFooter
                    form={form}
                    submitLabel="Save draft"
                    submitButton={
                        report?.status === "published" && <CorrectionButton form={form} />
                    }
                />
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
