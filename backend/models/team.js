/** Serializes changes to the team, so that two of them cannot each remove "another" admin. */
export const lockTeam = (trx) => trx.raw("select pg_advisory_xact_lock(hashtext('cuebrief team'))");

export const unassignCampaigns = (db, staffId) =>
    db("campaigns").where({ assignee_id: staffId }).update({ assignee_id: null });
