import { useState } from "react";
import { View } from "react-native";
import { matchesSearch } from "#rules/search";
import { EmptyState } from "../components/ui/EmptyState";
import { Icon } from "../components/ui/Icon";
import { QueryState } from "../components/ui/QueryState";
import { Row } from "../components/ui/Row";
import { SearchBox } from "../components/ui/SearchBox";
import { ShowMore } from "../components/ui/ShowMore";
import { SkeletonList } from "../components/ui/Skeleton";
import { useChoices } from "../hooks/api/choices";
import { useFirstFocus } from "../hooks/useFirstFocus";
import { useWide } from "../hooks/useWide";
import { Sheet } from "./Sheet";

const FEW_OPTIONS = 8;
const NONE = { value: null, label: "None" };
const NO_MATCH = { icon: "search", title: "Nothing matches", message: "Try fewer letters." };
const byName = (item) => ({ value: item.id, label: item.name });

const Options = ({ options, search, value, clearable, empty, onPick }) => {
  if (options.length === 0) {
    return <EmptyState {...(search ? NO_MATCH : (empty ?? { title: "Nothing to choose yet" }))} />;
  }
  return (
    <View role="radiogroup" aria-label="Choices">
      {(clearable && value ? [NONE, ...options] : options).map((option) => (
        <Row
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          disabled={option.disabled}
          tone={option.disabled ? "muted" : undefined}
          title={option.label}
          subtitle={option.description}
          chevron={false}
          right={option.value === value && <Icon name="check" tone="success" />}
          onPress={() => onPick(option)}
        />
      ))}
    </View>
  );
};

const ServerOptions = ({ source: { resource, params, toOption = byName }, search, ...props }) => {
  const query = useChoices(resource, { ...params, search });
  const options = query.items.map((item) => ({ item, ...toOption(item) }));
  return (
    <QueryState
      query={options.length > 0 ? { data: options } : query}
      skeleton={<SkeletonList count={4} />}
    >
      {() => (
        <>
          <Options options={options} search={search} {...props} />
          <ShowMore query={query} />
        </>
      )}
    </QueryState>
  );
};

const Choices = ({ options, source, searchable, searchLabel = "Search", ...props }) => {
  const [search, setSearch] = useState("");
  // On a phone the keyboard would cover the choices.
  const keyboard = useWide();
  const box = useFirstFocus(keyboard);
  const matches = ({ label, description = "" }) =>
    matchesSearch(search, { names: [label, description] });
  return (
    <>
      {searchable && (
        <SearchBox ref={box} label={searchLabel} onSearch={setSearch} blurOnSubmit={!keyboard} />
      )}
      {source ? (
        <ServerOptions source={source} search={search} {...props} />
      ) : (
        <Options options={options.filter(matches)} search={search} {...props} />
      )}
    </>
  );
};

/** One choice from `options`, or from a `source`: a `resource` of hooks/api whose list takes `search`. */
export const PickerSheet = ({
  open,
  onClose,
  title,
  onPick,
  options = [],
  source,
  searchable = Boolean(source) || options.length > FEW_OPTIONS,
  ...props
}) => (
  <Sheet open={open} onClose={onClose} title={title} tall={searchable}>
    <Choices
      {...{ options, source, searchable, ...props }}
      onPick={(option) => {
        onClose();
        onPick(option);
      }}
    />
  </Sheet>
);
