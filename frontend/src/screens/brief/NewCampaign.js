const NewCampaign = () => null;

export default NewCampaign;
