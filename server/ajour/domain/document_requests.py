from collections.abc import Collection
from enum import StrEnum

from ajour.domain.documents import ReviewState


class RequestState(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    RETURNED = "returned"
    CLOSED = "closed"
    CANCELLED = "cancelled"


# The states in which the client has to send a document.
OUTSTANDING_REQUEST_STATES = (RequestState.OPEN, RequestState.RETURNED)
FINISHED_REQUEST_STATES = (RequestState.CLOSED, RequestState.CANCELLED)


def derive_request_state(review_states: Collection[ReviewState]) -> RequestState:
    """Return the state of a request from the `review_states` of the files that answer it."""
    if ReviewState.RETURNED in review_states:
        return RequestState.RETURNED
    if ReviewState.RECEIVED in review_states:
        return RequestState.ANSWERED
    return RequestState.CLOSED if review_states else RequestState.OPEN
