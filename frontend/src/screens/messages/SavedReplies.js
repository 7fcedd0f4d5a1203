const SavedReplies = () => null;

export default SavedReplies;
