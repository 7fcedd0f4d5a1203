const StaffCampaign = () => null;

export default StaffCampaign;
