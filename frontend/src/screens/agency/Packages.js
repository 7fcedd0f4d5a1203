import { DESTINATION_IDS, DESTINATIONS } from "@cuebrief/domain/destinations";
import { useState } from "react";
import PackageCard from "../../components/agency/PackageCard";
import PackageDialog from "../../components/agency/PackageDialog";
import ActionButton from "../../components/common/ActionButton";
import ChipGroup from "../../components/common/ChipGroup";
import Notice from "../../components/feedback/Notice";
import ButtonRow from "../../components/layout/ButtonRow";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import { usePackages } from "../../hooks/agency";
import { useDisclosure } from "../../hooks/useDisclosure";
import { DESTINATION_APPEARANCES } from "../../theme/appearances";

const DESTINATION_OPTIONS = DESTINATION_IDS.map((value) => ({
    value,
    label: DESTINATIONS[value].label,
    icon: DESTINATION_APPEARANCES[value].icon,
}));

const renderCard = ({ item }) => <PackageCard adPackage={item} />;

const Packages = () => {
    const [destination, setDestination] = useState(DESTINATION_IDS[0]);
    const packages = usePackages({ destination });
    const createDialog = useDisclosure();
    const hasNoneOnSale = !packages.hasNextPage && packages.data?.every(({ active }) => !active);

    return (
        <Screen
            title="Packages"
            query={packages}
            footer={
                <ButtonRow>
                    <ActionButton
                        icon="plus"
                        label="New package"
                        needsConnection
                        onPress={createDialog.open}
                    />
                </ButtonRow>
            }
        >
            <PagedList
                query={packages}
                renderItem={renderCard}
                header={
                    <>
                        <ChipGroup
                            isScrollable
                            label="Destination"
                            options={DESTINATION_OPTIONS}
                            value={destination}
                            onChange={setDestination}
                        />
                        {hasNoneOnSale && (
                            <Notice
                                tone="warning"
                                message={`Artists can't book ${DESTINATIONS[destination].label} campaigns until you add or restore a package.`}
                            />
                        )}
                    </>
                }
            />
            {createDialog.isOpen && (
                <PackageDialog adPackage={{ destination }} onClose={createDialog.close} />
            )}
        </Screen>
    );
};

export default Packages;
