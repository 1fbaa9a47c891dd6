import Unplug from "lucide-react-native/icons/unplug";
import { Component } from "react";
import EmptyResultView from "../ui/EmptyResultView";
import Screen from "../ui/Screen";

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyResultView
          icon={Unplug}
          isError
          title="Something went wrong"
          message="Earshot hit a problem. Your plans and bookings are safe."
          action={{ label: "Start again", onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
