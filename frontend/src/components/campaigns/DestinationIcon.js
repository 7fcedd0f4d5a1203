import { DESTINATION_APPEARANCES } from "../../theme/appearances";
import IconTile from "../common/IconTile";

const DestinationIcon = ({ destination, size }) => (
    <IconTile {...DESTINATION_APPEARANCES[destination]} size={size} />
);

export default DestinationIcon;
