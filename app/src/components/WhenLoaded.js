import { QueryState, Screen } from "./ui";

/** For a form that needs a record before it can start: `children(data)` draws the whole screen. */
export const WhenLoaded = ({ query, children, ...screen }) =>
  query.data ? (
    children(query.data)
  ) : (
    <Screen {...screen}>
      <QueryState query={query} />
    </Screen>
  );
