import Screen from '../layout/Screen';
import QueryView from './QueryView';

/** For a screen, such as a form, that cannot be drawn before its query has answered. A skipped one is not awaited. */
const LoadedScreen = ({ title, query, children }) =>
  query.currentData || query.isUninitialized ? (
    children(query.currentData)
  ) : (
    <Screen narrow title={title}>
      <QueryView query={query} />
    </Screen>
  );

export default LoadedScreen;
