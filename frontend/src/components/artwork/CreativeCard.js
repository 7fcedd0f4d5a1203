const CreativeCard = () => null;

export default CreativeCard;
