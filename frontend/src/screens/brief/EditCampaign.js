const EditCampaign = () => null;

export default EditCampaign;
