import { DESTINATIONS, GOAL_LABELS } from "@cuebrief/domain/destinations";
import { useWatch } from "react-hook-form";
import ChoiceField from "../forms/ChoiceField";
import FieldFrame from "../forms/FieldFrame";
import ListRow from "../layout/ListRow";

const GOAL_HINTS = {
    views: "The ads invite people to watch your content.",
    engagement: "The ads invite likes, comments and shares.",
    followers: "The ads invite people to follow or subscribe.",
    link_traffic: "The ads invite people to open your link.",
};

const GoalField = ({ form, destination }) => {
    const goal = useWatch({ control: form.control, name: "goal" });
    const { goals, label } = DESTINATIONS[destination];

    if (goals.length === 1) {
        return (
            <FieldFrame label="Goal">
                <ListRow
                    icon="lock-outline"
                    title={GOAL_LABELS[goals[0]]}
                    description={`Fixed for ${label}, because the ads run on social platforms and send people to your link.`}
                />
            </FieldFrame>
        );
    }

    return (
        <ChoiceField
            form={form}
            name="goal"
            label="Goal"
            hint={GOAL_HINTS[goal]}
            options={goals.map((value) => ({ value, label: GOAL_LABELS[value] }))}
        />
    );
};

export default GoalField;
