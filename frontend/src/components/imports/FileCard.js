import { formatPeriod } from "@cuebrief/domain/dates";
import { AD_PLATFORM_LABELS } from "@cuebrief/domain/figures";
import { formatCount } from "@cuebrief/domain/numbers";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { sharedStyles } from "../../theme/sharedStyles";
import ActionButton from "../common/ActionButton";
import Icon from "../common/Icon";
import TintedChip from "../common/TintedChip";

const listFacts = ({ platform, period_start, period_end, currency, data_rows }) =>
    [
        AD_PLATFORM_LABELS[platform],
        currency,
        formatCount(data_rows, "row"),
        period_start && formatPeriod(period_start, period_end),
    ].filter(Boolean);

const FileCard = ({ asset, preview, onChange }) => (
    <View role="region" aria-label="File" style={[sharedStyles.card, sharedStyles.tightStack]}>
        <View style={sharedStyles.row}>
            <Icon name="file-table-outline" size={24} />
            <Text variant="titleMedium" numberOfLines={2} style={sharedStyles.fill}>
                {asset.name}
            </Text>
            <ActionButton
                mode="text"
                compact
                label="Change"
                accessibilityLabel="Change file"
                needsConnection
                onPress={onChange}
            />
        </View>
        {preview && (
            <View style={sharedStyles.wrappingRow}>
                {listFacts(preview).map((fact) => (
                    <TintedChip key={fact} tone="primary" label={fact} />
                ))}
            </View>
        )}
    </View>
);

export default FileCard;
