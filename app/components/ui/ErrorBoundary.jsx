import { t } from "i18next";
import { Component } from "react";
import { StyleSheet } from "react-native";

import { colors } from "../../constants/theme";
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
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        actionTitle={t("common.crash.action")}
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
