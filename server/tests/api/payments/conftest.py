from datetime import date

import pytest

from ajour.db.attachments import Attachment
from ajour.domain.documents import MediaVisibility, ReviewState
from tests.support.orders import OrderClient


@pytest.fixture
def orders(api, company, owner, accountant):
    return OrderClient(api, company, owner, accountant)


@pytest.fixture
def create_document(factory, database, company, owner, clock):
    """Creates an accepted document in the company's archive."""

    async def create_attachment(visibility=MediaVisibility.COMPANY, **values):
        media = await database.update_row(await factory.create_upload(company, owner), visibility=visibility)
        message = await factory.create_message(company, owner)
        defaults = {"document_date": date(2027, 1, 11), "review_state": ReviewState.ACCEPTED, "created_at": clock.now}
        return await database.add_row(
            Attachment(company_id=company.id, message_id=message.id, media_id=media.id, **defaults | values)
        )

    return create_attachment
