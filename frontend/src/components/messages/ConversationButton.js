const ConversationButton = () => null;

export default ConversationButton;
