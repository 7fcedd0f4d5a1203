import AgencyCard from "../../components/account/AgencyCard";
import ConfirmEmailNotice from "../../components/account/ConfirmEmailNotice";
import DeletionRow from "../../components/account/DeletionRow";
import LegalCard from "../../components/account/LegalCard";
import NoticesCard from "../../components/account/NoticesCard";
import ProfileCard from "../../components/account/ProfileCard";
import ProfileHeader from "../../components/account/ProfileHeader";
import SignOutRow from "../../components/account/SignOutRow";
import Columns from "../../components/layout/Columns";
import ScrollScreen from "../../components/layout/ScrollScreen";
import SectionCard from "../../components/layout/SectionCard";
import { useSession } from "../../context/SessionContext";
import { useAccount } from "../../hooks/account";

const Account = () => {
    const { user, isStaff } = useSession();

    return (
        <ScrollScreen isWide title="Account" query={useAccount()}>
            <ProfileHeader user={user} />
            <ConfirmEmailNotice />
            <Columns
                left={
                    <>
                        {isStaff && <AgencyCard isAdmin={user.is_admin} />}
                        <ProfileCard user={user} />
                        {!isStaff && <NoticesCard user={user} />}
                    </>
                }
                right={
                    <>
                        {isStaff && <NoticesCard user={user} />}
                        <LegalCard />
                        <SectionCard>
                            <SignOutRow />
                            <DeletionRow user={user} />
                        </SectionCard>
                    </>
                }
            />
        </ScrollScreen>
    );
};

export default Account;
