from ajour.db.companies import Membership


async def post_membership(client, company, role, **values):
    return await client.post(f"/companies/{company.id}/memberships", json={"role": role, **values})


async def get_membership_path(database, user):
    [membership] = await database.list_rows(Membership, Membership.user_id == user.id)
    return f"/memberships/{membership.id}"


async def list_holder_ids(database, company, role):
    conditions = (Membership.company_id == company.id, Membership.role == role, ~Membership.is_substitute)
    return [membership.user_id for membership in await database.list_rows(Membership, *conditions)]
