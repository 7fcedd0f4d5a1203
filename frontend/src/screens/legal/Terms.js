const Terms = () => null;

export default Terms;
