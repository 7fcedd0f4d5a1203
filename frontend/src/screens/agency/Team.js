const Team = () => null;

export default Team;
