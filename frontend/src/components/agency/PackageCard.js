import { formatCents } from "@cuebrief/domain/money";
import { calculatePrice } from "@cuebrief/domain/pricing";
import { View } from "react-native";
import { useRestorePackage, useRetirePackage } from "../../hooks/agency";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useIsOnline } from "../../hooks/useIsOnline";
import { sharedStyles } from "../../theme/sharedStyles";
import ActionButton from "../common/ActionButton";
import IconAction from "../common/IconAction";
import TintedChip from "../common/TintedChip";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import ErrorNotice from "../feedback/ErrorNotice";
import DetailRow from "../layout/DetailRow";
import SectionCard from "../layout/SectionCard";
import PackageDialog from "./PackageDialog";
import PackagePrice from "./PackagePrice";

const ACTIVE_APPEARANCE = { tone: "success", icon: "check-circle-outline", label: "On sale" };
const RETIRED_APPEARANCE = { tone: "warning", icon: "archive-outline", label: "Retired" };

const PackageCard = ({ adPackage }) => {
    const { id, name, active, ad_budget_cents, min_days, max_days } = adPackage;
    const isOnline = useIsOnline();
    const editDialog = useDisclosure();
    const retireDialog = useDisclosure();
    const retirement = useRetirePackage(id);
    const restoration = useRestorePackage(id);

    const actions = (
        <View style={sharedStyles.row}>
            <ActionButton
                mode="text"
                compact
                label={active ? "Retire" : "Restore"}
                needsConnection
                isBusy={restoration.isPending}
                onPress={active ? retireDialog.open : restoration.mutate}
            />
            <IconAction
                icon="pencil-outline"
                label={`Edit ${name}`}
                disabled={!isOnline}
                onPress={editDialog.open}
            />
        </View>
    );

    return (
        <SectionCard title={name} action={actions}>
            <View style={sharedStyles.wrappingRow}>
                <TintedChip {...(active ? ACTIVE_APPEARANCE : RETIRED_APPEARANCE)} />
                <TintedChip
                    icon="calendar-range-outline"
                    label={`${min_days} to ${max_days} days`}
                />
            </View>
            <PackagePrice price={calculatePrice(ad_budget_cents)}>
                <DetailRow label="Advertising budget" value={formatCents(ad_budget_cents)} />
            </PackagePrice>
            <ErrorNotice error={restoration.error} />
            {editDialog.isOpen && (
                <PackageDialog adPackage={adPackage} onClose={editDialog.close} />
            )}
            {retireDialog.isOpen && (
                <ConfirmDialog
                    title="Retire this package?"
                    message={`Artists can no longer choose “${name}”. Campaigns that already use it keep their price and can still be paid for. You can restore it later.`}
                    submitLabel="Retire"
                    mutation={retirement}
                    onClose={retireDialog.close}
                />
            )}
        </SectionCard>
    );
};

export default PackageCard;
