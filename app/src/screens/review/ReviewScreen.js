import { createElement } from "react";
import { Chips, Screen } from "../../components/ui";
import { STAFF_QUEUES } from "../../constants/staffQueues";
import { useHome } from "../../hooks/api/home";

const queueIn = (key) => STAFF_QUEUES.find((queue) => queue.section === key);

export const ReviewScreen = ({ navigation, route, sections }) => {
  const section =
    sections.find(({ key }) => key === route.params?.section) ??
    sections.find(({ key }) => queueIn(key)) ??
    sections[0];
  const waiting = useHome().data?.waiting;
  const countIn = (key) => waiting?.[queueIn(key)?.name];

  return (
    <Screen
      title="Review"
      width="wide"
      scroll={false}
      toolbar={
        <Chips
          underlined
          label="Queue"
          options={sections.map(({ key, label }) => ({ value: key, label, count: countIn(key) }))}
          value={section?.key}
          onChange={(key) => navigation.replaceParams({ section: key })}
        />
      }
    >
      {section && createElement(section.getComponent(), { key: section.key, navigation, route })}
    </Screen>
  );
};
