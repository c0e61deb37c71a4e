from io import BytesIO

import pytest
from PIL import ExifTags, Image

from ajour.db.messages import Message
from ajour.db.users import User
from ajour.domain.companies import CompanyState
from ajour.domain.roles import Role
from tests.support.memberships import list_holder_ids, post_membership
from tests.support.responses import get_status_and_code
from tests.support.sample_files import build_image, build_pdf
from tests.support.sign_in import request_code, sign_in

PHONE = "+79123456789"


async def upload_photo(client, content):
    """Upload `content` and return the photo's path."""
    user = (await client.post("/me/photo", files={"file": ("photo.jpg", content)})).json()
    return f"/users/{user['id']}/photos/{user['photoMediaId']}"


async def confirm_phone(client, gateway):
    code = await request_code(client, gateway, PHONE)
    return await client.post("/me/identifiers", json={"identifier": PHONE, "code": code})


async def test_update_keeps_omitted_fields(api, owner):
    await api(owner).patch("/me", json={"displayName": " Павел ", "pushToken": "device-1"})
    profile = (await api(owner).patch("/me", json={"language": "en"})).json()
    assert (profile["displayName"], profile["language"], profile["pushToken"]) == ("Павел", "en", "device-1")


async def test_update_cannot_set_the_role_or_an_identifier(api, owner):
    profile = (await api(owner).patch("/me", json={"staffRole": "manager", "phone": PHONE})).json()
    assert (profile["staffRole"], profile["phone"]) == (None, None)


async def test_push_token_moves_to_the_next_user_of_the_device(api, owner, client_employee):
    for user in (owner, client_employee):
        await api(user).patch("/me", json={"pushToken": "device-1"})
    assert (await api(owner).get("/me")).json()["pushToken"] is None


async def test_photo_is_served_upright_and_without_metadata(api, owner, accountant):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    path = await upload_photo(api(accountant), build_image(size=(400, 300), exif=exif))
    photo = Image.open(BytesIO((await api(owner).get(path)).content))
    assert (photo.size, dict(photo.getexif())) == ((300, 400), {})


async def test_photo_needs_a_session(api, owner):
    assert (await api().get(await upload_photo(api(owner), build_image()))).status_code == 401


@pytest.mark.parametrize("deleted_path", ["/me/photo", "/me"])
async def test_deleted_photo_is_not_found(api, owner, client_employee, deleted_path):
    path = await upload_photo(api(client_employee), build_image())
    await api(client_employee).delete(deleted_path)
    assert (await api(owner).get(path)).status_code == 404


async def test_pdf_is_not_a_photo(api, owner):
    response = await api(owner).post("/me/photo", files={"file": ("photo.jpg", build_pdf())})
    assert get_status_and_code(response) == (422, "photo_not_image")


async def test_second_identifier_opens_the_same_account(api, gateway, clock, owner):
    await confirm_phone(api(owner), gateway)
    clock.advance_time(minutes=1)
    client = await sign_in(api(), gateway, PHONE)
    assert (await client.get("/me")).json()["email"] == owner.email


async def test_second_identifier_needs_its_code(api, gateway, owner):
    await request_code(api(owner), gateway, PHONE)
    response = await api(owner).post("/me/identifiers", json={"identifier": PHONE, "code": "wrong"})
    assert get_status_and_code(response) == (401, "code_wrong")


async def test_identifier_of_another_account_is_refused(api, gateway, factory, owner):
    await factory.create_user(phone=PHONE)
    assert get_status_and_code(await confirm_phone(api(owner), gateway)) == (409, "identifier_taken")


async def test_second_identifier_transfers_its_invitation(api, gateway, company, owner, non_member):
    await post_membership(api(owner), company, "employee", identifier=PHONE)
    await confirm_phone(api(non_member), gateway)
    assert (await api(non_member).get(f"/companies/{company.id}")).json()["role"] == "employee"


async def test_merged_invitation_does_not_demote_an_owner(api, gateway, database, company, owner):
    await post_membership(api(owner), company, "employee", identifier=PHONE)
    await confirm_phone(api(owner), gateway)
    assert await list_holder_ids(database, company, Role.OWNER) == [owner.id]
    assert await list_holder_ids(database, company, Role.EMPLOYEE) == []


async def test_staff_cannot_gain_a_client_role_through_an_identifier(api, gateway, company, owner, accountant):
    await post_membership(api(owner), company, "owner", identifier=PHONE)
    assert get_status_and_code(await confirm_phone(api(accountant), gateway)) == (409, "identifier_taken")


async def test_device_list_marks_the_current_device(api, gateway, clock, owner):
    clock.advance_time(minutes=1)
    client = await sign_in(api(), gateway, owner.email, deviceName="Pixel 9")
    items = (await client.get("/me/devices")).json()["items"]
    assert [(item["deviceName"], item["isCurrent"]) for item in items] == [("Pixel 9", True), ("", False)]


async def test_one_device_signs_out_another(api, gateway, owner):
    client = await sign_in(api(), gateway, owner.email)
    await client.delete(f"/me/devices/{owner.id}")
    assert [(await device.get("/me")).status_code for device in (client, api(owner))] == [200, 401]


async def test_device_of_another_user_is_not_found(api, owner, client_employee):
    assert (await api(client_employee).delete(f"/me/devices/{owner.id}")).status_code == 404
    assert (await api(owner).get("/me")).status_code == 200


async def test_deletion_erases_personal_details(api, database, client_employee):
    await api(client_employee).delete("/me")
    user = await database.get_row(User, client_employee.id)
    assert (user.display_name, user.phone, user.email) == ("", None, None)


async def test_deletion_revokes_access(api, database, company, client_employee):
    await api(client_employee).delete("/me")
    assert await list_holder_ids(database, company, Role.EMPLOYEE) == []
    assert (await api(client_employee).get("/me")).status_code == 401


async def test_deletion_keeps_the_messages(api, factory, database, company, client_employee):
    message = await factory.create_message(company, client_employee, body="Invoice 418")
    assert (await api(client_employee).delete("/me")).status_code == 204
    assert (await database.get_row(Message, message.id)).body == "Invoice 418"


async def test_last_owner_cannot_delete_their_account(api, owner):
    assert get_status_and_code(await api(owner).delete("/me")) == (409, "last_owner")


async def test_deletion_withdraws_a_pending_application(api, database, company, owner, manager):
    await database.update_row(company, state=CompanyState.PENDING)
    await api(owner).delete("/me")
    response = await api(manager).patch(f"/companies/{company.id}", json={"state": "active"})
    assert get_status_and_code(response) == (409, "application_withdrawn")
    assert (await api(manager).get("/companies")).json()["items"] == []


async def test_staff_cannot_delete_their_account(api, manager):
    assert get_status_and_code(await api(manager).delete("/me")) == (409, "own_staff_account")
