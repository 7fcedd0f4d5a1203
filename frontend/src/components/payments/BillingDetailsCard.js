import { getCountryName } from "@cuebrief/domain/countries";
import { useSession } from "../../context/SessionContext";
import { useBillingProfile } from "../../hooks/payments";
import { useDisclosure } from "../../hooks/useDisclosure";
import ActionButton from "../common/ActionButton";
import Caption from "../common/Caption";
import QueryState, { hasVisibleData } from "../feedback/QueryState";
import DetailRow from "../layout/DetailRow";
import SectionCard from "../layout/SectionCard";
import BillingDetailsDialog from "./BillingDetailsDialog";

const BillingDetailsCard = () => {
    const { user } = useSession();
    const profileQuery = useBillingProfile();
    const dialog = useDisclosure();

    const editButton = hasVisibleData(profileQuery) && (
        <ActionButton
            mode="text"
            icon="pencil-outline"
            label="Edit"
            accessibilityLabel="Edit billing details"
            needsConnection
            onPress={dialog.open}
        />
    );

    return (
        <SectionCard title="Billing details" action={editButton}>
            <QueryState query={profileQuery} isInline>
                {(profile) => (
                    <>
                        <DetailRow
                            label="Billing name"
                            value={profile?.billing_name ?? user.display_name}
                        />
                        <DetailRow
                            label="Country"
                            value={profile ? getCountryName(profile.country) : "Not set"}
                        />
                        <DetailRow label="Tax ID" value={profile?.tax_id ?? "Not set"} />
                        <Caption>
                            Each receipt is made out to these details as they are when you pay.
                        </Caption>
                    </>
                )}
            </QueryState>
            {dialog.isOpen && (
                <BillingDetailsDialog profile={profileQuery.data} onClose={dialog.close} />
            )}
        </SectionCard>
    );
};

export default BillingDetailsCard;
