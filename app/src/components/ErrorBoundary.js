import { reloadAppAsync } from "expo";
import { Component } from "react";
import { View } from "react-native";
import { reportError } from "../services/crashReports";
import { EmptyState } from "./ui/EmptyState";

export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error) {
    reportError(error);
  }

  render() {
    if (!this.state.failed) return this.props.children;
    const { onBack } = this.props;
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
