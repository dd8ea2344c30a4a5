import ChatScreen from "../../screens/chat/ChatScreen";

export default [{ name: "Chat", component: ChatScreen }];
