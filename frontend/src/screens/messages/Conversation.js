const Conversation = () => null;

export default Conversation;
