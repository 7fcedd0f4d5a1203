const AcceptInvitation = () => null;

export default AcceptInvitation;
