import { reloadAppAsync } from "expo";
import { Component } from "react";
import { View } from "react-native";
import { reportError } from "../services/crashReports";
import { MissingPart } from "./MissingPart";
import { EmptyState } from "./ui/EmptyState";

// How Expo names a script that it could not download.
const isDownloadFailure = (error) => error?.name === "AsyncRequireError";

export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError(error) {
    return { failed: true, isMissing: isDownloadFailure(error) };
  }

  componentDidCatch(error) {
    if (!isDownloadFailure(error)) reportError(error);
  }

  render() {
    if (!this.state.failed) return this.props.children;
    const { onBack } = this.props;
    if (this.state.isMissing) return <MissingPart onBack={onBack} />;
    return (
      <View className="flex-1 justify-center bg-white">
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title="Something went wrong"
          message="What you have saved is safe."
          action={
            onBack
              ? { title: "Go back", onPress: onBack }
              : { title: "Restart the app", onPress: reloadAppAsync }
          }
        />
      </View>
    );
  }
}
