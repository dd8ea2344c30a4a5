import { Component } from "react";
import { StyleSheet } from "react-native";

import { colors } from "../../constants/theme";
import i18n from "../../locales";
import EmptyState from "./EmptyState";

class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <EmptyState
        illustration="tools"
        title={i18n.t("common.crash.title")}
        message={i18n.t("common.crash.message")}
        actionTitle={i18n.t("common.crash.action")}
        onActionPress={() => this.setState({ hasError: false })}
        style={styles.page}
      />
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: "center", backgroundColor: colors.page },
});

export default ErrorBoundary;
