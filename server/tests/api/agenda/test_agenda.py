from tests.support.notices import post_demand, post_order


async def get_agenda(client, company):
    return (await client.get(f"/companies/{company.id}/agenda")).raise_for_status().json()


async def test_month_progress_counts_sent_documents(api, company, owner, create_request, send_document):
    await create_request(month="2026-12-15")
    await send_document(documentRequestId=await create_request(month="2026-12-01"))
    agenda = await get_agenda(api(owner), company)
    [month] = agenda["months"]
    assert (month["month"], month["sentCount"], month["totalCount"]) == ("2026-12-01", 1, 2)
    assert agenda["documentCount"] == 1


async def test_finished_month_leaves_the_agenda(
    api, company, accountant, create_request, send_document, review_document
):
    await api(accountant).post(f"/document-requests/{await create_request()}/cancellation")
    await review_document(await send_document(documentRequestId=await create_request()))
    assert (await get_agenda(api(accountant), company))["months"] == []


async def test_returned_document_is_listed_until_it_is_sent_again(api, company, owner, send_document, review_document):
    attachment = await send_document()
    await review_document(attachment, "Размыто")
    assert len((await get_agenda(api(owner), company))["returnedDocuments"]) == 1
    await send_document(replacesAttachmentId=attachment["id"])
    assert (await get_agenda(api(owner), company))["returnedDocuments"] == []


async def test_returned_answer_counts_once(api, company, owner, create_request, send_document, review_document):
    await review_document(await send_document(documentRequestId=await create_request()), "Размыто")
    assert (await get_agenda(api(owner), company))["documentCount"] == 1


async def test_order_is_listed_through_its_due_date(api, clock, company, owner, accountant):
    await post_order(api(accountant), company, dueDate="2027-01-11")
    assert (await get_agenda(api(owner), company))["orderCount"] == 1
    clock.advance_time(hours=12)
    assert (await get_agenda(api(owner), company))["orderCount"] == 0


async def test_open_demand_is_listed(api, company, owner, accountant):
    await post_demand(api(accountant), company)
    assert len((await get_agenda(api(owner), company))["demands"]) == 1


async def test_next_reports_are_listed(api, company, owner):
    assert (await get_agenda(api(owner), company))["deadlines"][0]["dueDate"] == "2027-01-25"


async def test_client_employee_sees_nothing_confidential(
    api, company, accountant, client_employee, create_request, send_document, review_document
):
    await create_request(isConfidential=True)
    await review_document(await send_document(isConfidential=True), "Размыто")
    await post_order(api(accountant), company, isConfidential=True)
    await post_demand(api(accountant), company)
    assert not any((await get_agenda(api(client_employee), company)).values())


async def test_query_count_does_not_grow_with_the_agenda(api, company, accountant, create_request, record_queries):
    query_counts = []
    for month in ("2026-11-01", "2026-12-01"):
        await create_request(month=month)
        await post_order(api(accountant), company)
        with record_queries() as statements:
            await get_agenda(api(accountant), company)
        query_counts.append(len(statements))
    assert query_counts[0] == query_counts[1]
