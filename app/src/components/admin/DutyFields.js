import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { DUTIES } from "#rules/permissions";
import { DUTY_WORDS } from "#rules/staff";
import { useProjectList } from "../../hooks/api/projects";
import { FieldFrame, FormControl, QueryState, Row, ShowMore, Switch, Tick } from "../ui";

const Ticks = ({ options, value, onChange }) =>
  options.map(({ key, title, subtitle }) => {
    const isTicked = value.includes(key);
    return (
      <Row
        key={key}
        role="checkbox"
        aria-checked={isTicked}
        {...{ title, subtitle }}
        label={title}
        left={<Tick checked={isTicked} />}
        chevron={false}
        onPress={() => onChange(isTicked ? value.filter((one) => one !== key) : [...value, key])}
      />
    );
  });

const DUTY_OPTIONS = DUTIES.map((key) => ({
  key,
  title: DUTY_WORDS[key].label,
  subtitle: DUTY_WORDS[key].covers,
}));

const Duties = ({ error, ...choice }) => (
  <FieldFrame label="Duties" error={error}>
    <View>
      <Ticks options={DUTY_OPTIONS} {...choice} />
    </View>
  </FieldFrame>
);

const DeskProjects = ({ value, onChange, error }) => {
  const query = useProjectList();
  const options = query.items.map(({ id, name, city }) => ({
    key: id,
    title: name,
    subtitle: city,
  }));
  return (
    <FieldFrame label="The desk's projects" error={error}>
      <View>
        <Switch
          label="All projects"
          hint="Also those that are added later"
          value={!value}
          onChange={(isAll) => onChange(isAll ? null : [])}
        />
        {value && (
          <QueryState query={query}>{() => <Ticks {...{ options, value, onChange }} />}</QueryState>
        )}
      </View>
      {value && <ShowMore query={query} />}
    </FieldFrame>
  );
};

/** A form's `duties` and `projectIds`. */
export const DutyFields = ({ form }) => {
  const duties = useWatch({ control: form.control, name: "duties" });
  const dropProjects = (chosen) => chosen.includes("desk") || form.setValue("projectIds", null);
  return (
    <>
      <FormControl as={Duties} form={form} name="duties" onChange={dropProjects} />
      {duties.includes("desk") && <FormControl as={DeskProjects} form={form} name="projectIds" />}
    </>
  );
};
