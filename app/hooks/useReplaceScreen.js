import { StackActions, useNavigation, useRoute } from "@react-navigation/native";

/**
 * Returns `replaceScreen(name, params)`, which replaces the calling screen, or pushes if it has closed. Use it after a
 * request: `navigation.replace` acts on whichever screen is on top by then, which can be Home.
 */
export const useReplaceScreen = () => {
  const navigation = useNavigation();
  const route = useRoute();

  return (name, params) => {
    const stack = navigation.getState();
    const isOnStack = stack.routes.some(({ key }) => key === route.key);
    const action = isOnStack ? StackActions.replace(name, params) : StackActions.push(name, params);
    navigation.dispatch({ ...action, target: stack.key });
  };
};
