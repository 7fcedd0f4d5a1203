import { useActivePackages } from "../../hooks/agency";
import { useBriefDraft } from "../../hooks/brief/useBriefDraft";
import { hasVisibleData } from "../feedback/QueryState";
import QueryScreen from "../layout/QueryScreen";
import Screen from "../layout/Screen";
import BriefForm from "./BriefForm";

/** Shows BriefForm once its `source`, the packages and the draft have loaded. */
const BriefLoader = ({ title, draftName, source, ...formProps }) => {
    const packagesQuery = useActivePackages();
    const draft = useBriefDraft(draftName);

    const pendingQuery = [...source.queries, packagesQuery].find((query) => !hasVisibleData(query));
    if (pendingQuery) return <QueryScreen title={title} query={pendingQuery} />;
    if (!draft) return <Screen title={title} />;

    return (
        <BriefForm
            key={draft.idempotencyKey}
            title={title}
            baseline={source.baseline}
            draft={draft}
            packages={packagesQuery.data}
            refetchPackages={packagesQuery.refetch}
            {...formProps}
        />
    );
};

export default BriefLoader;
