import pytest

from ajour.db.messages import Message
from tests.support.sample_files import build_image


@pytest.fixture
async def request_id(create_request):
    return await create_request(docType="act", counterparty="КлинПро", amountKopecks=12_000_00, month="2026-12-01")


@pytest.fixture
def load_request(api, owner, request_id):
    async def get_details(user=owner):
        return (await api(user).get(f"/document-requests/{request_id}")).json()

    return get_details


@pytest.fixture
async def answer(request_id, send_document):
    return await send_document(documentRequestId=request_id)


@pytest.fixture
async def two_answers(request_id, send_files):
    return (await send_files(contents=[None, None], documentRequestId=request_id))["message"]["attachments"]


async def test_answer_puts_the_request_in_review(answer, load_request):
    request = await load_request()
    assert (request["state"], request["attachments"]) == ("answered", [answer])


async def test_answer_takes_the_details_of_the_request(answer):
    expected = {"docType": "act", "counterparty": "КлинПро", "amountKopecks": 12_000_00, "documentDate": "2026-12-31"}
    assert answer.items() >= expected.items()


async def test_only_the_first_file_carries_the_amount(two_answers):
    assert [attachment["amountKopecks"] for attachment in two_answers] == [12_000_00, None]


async def test_merged_photos_answer_as_one_pdf(request_id, send_files, load_request):
    await send_files(contents=[build_image(), build_image()], mergePhotos=True, documentRequestId=request_id)
    [attachment] = (await load_request())["attachments"]
    assert (attachment["mime"], attachment["pageCount"]) == ("application/pdf", 2)


async def test_accepting_the_document_closes_the_request(answer, review_document, load_request):
    await review_document(answer)
    assert (await load_request())["state"] == "closed"


async def test_request_stays_in_review_until_every_file_is_accepted(two_answers, review_document, load_request):
    await review_document(two_answers[0])
    assert (await load_request())["state"] == "answered"


async def test_returning_an_accepted_document_reopens_the_request(answer, review_document, load_request):
    await review_document(answer)
    await review_document(answer, "Печать обрезана")
    request = await load_request()
    assert (request["state"], request["returnReason"]) == ("returned", "Печать обрезана")


async def test_new_answer_replaces_the_returned_one(request_id, answer, send_document, review_document, load_request):
    await review_document(answer, "Печать обрезана")
    await review_document(await send_document(documentRequestId=request_id))
    assert (await load_request())["state"] == "closed"


async def test_resending_a_returned_document_answers_its_request(answer, send_document, review_document, load_request):
    await review_document(answer, "Печать обрезана")
    await send_document(replacesAttachmentId=answer["id"])
    assert (await load_request())["state"] == "answered"


async def test_resending_one_of_two_returned_files_keeps_the_request_returned(
    two_answers, send_document, review_document, load_request
):
    await review_document(two_answers[0], "Размыто")
    await review_document(two_answers[1], "Нет подписи")
    await send_document(replacesAttachmentId=two_answers[0]["id"])
    assert (await load_request())["returnReason"] == "Нет подписи"


async def test_reply_to_the_card_answers_the_request(database, send_document, load_request):
    [card] = await database.list_rows(Message)
    await send_document(replyToId=str(card.id))
    assert (await load_request())["state"] == "answered"


async def test_text_without_files_leaves_the_request_open(request_id, send_files, load_request):
    await send_files(contents=[], body="Завтра пришлю", documentRequestId=request_id)
    assert (await load_request())["state"] == "open"


async def test_removing_the_only_file_reopens_the_request(api, accountant, answer, load_request):
    await api(accountant).delete(f"/attachments/{answer['id']}")
    assert (await load_request())["state"] == "open"


async def test_answer_to_a_cancelled_request_is_still_delivered(
    api, accountant, request_id, send_document, load_request
):
    await api(accountant).post(f"/document-requests/{request_id}/cancellation")
    assert (await send_document(documentRequestId=request_id))["reviewState"] == "received"
    assert (await load_request())["state"] == "cancelled"


async def test_answer_to_a_confidential_request_is_confidential(create_request, send_document):
    attachment = await send_document(documentRequestId=await create_request(isConfidential=True))
    assert attachment["isConfidential"]


async def test_client_employee_cannot_answer_a_confidential_request(client_employee, create_request, send_files):
    acknowledgement = await send_files(client_employee, documentRequestId=await create_request(isConfidential=True))
    assert acknowledgement["error"]["code"] == "not_found"


async def test_confidential_answer_and_its_return_reason_are_hidden_from_a_client_employee(
    client_employee, request_id, send_document, review_document, load_request
):
    await review_document(await send_document(documentRequestId=request_id, isConfidential=True), "Не тот оклад")
    request = await load_request(client_employee)
    assert (request["attachments"], request["returnReason"]) == ([], None)
