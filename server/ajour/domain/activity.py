from enum import StrEnum


class ActivityAction(StrEnum):
    REQUEST_CREATED = "request_created"
    REQUEST_CANCELLED = "request_cancelled"
    DOCUMENT_SENT = "document_sent"
    DOCUMENT_ACCEPTED = "document_accepted"
    DOCUMENT_RETURNED = "document_returned"
    DOCUMENT_REMOVED = "document_removed"
    ORDER_CREATED = "order_created"
    ORDER_APPROVED = "order_approved"
    ORDER_REJECTED = "order_rejected"
    ORDER_CANCELLED = "order_cancelled"
    ORDER_EXPIRED = "order_expired"
    ORDER_PAID = "order_paid"
    STATEMENT_UPLOADED = "statement_uploaded"
    REPORT_FILED = "report_filed"
    REPORT_RETRACTED = "report_retracted"
    DEMAND_RECEIVED = "demand_received"
    DEMAND_ANSWERING = "demand_answering"
    DEMAND_CLOSED = "demand_closed"
    ACCESS_GRANTED = "access_granted"
    ACCESS_REVOKED = "access_revoked"
    COMPANY_ACTIVATED = "company_activated"
    COMPANY_SUSPENDED = "company_suspended"
    TAX_REGIME_CHANGED = "tax_regime_changed"
    BECAME_EMPLOYER = "became_employer"
    ARCHIVE_EXPORTED = "archive_exported"


class ActivityCategory(StrEnum):
    DOCUMENTS = "documents"
    PAYMENTS = "payments"
    AUTHORITIES = "authorities"
    COMPANY = "company"


CATEGORY_ACTIONS = {
    ActivityCategory.DOCUMENTS: (
        ActivityAction.REQUEST_CREATED,
        ActivityAction.REQUEST_CANCELLED,
        ActivityAction.DOCUMENT_SENT,
        ActivityAction.DOCUMENT_ACCEPTED,
        ActivityAction.DOCUMENT_RETURNED,
        ActivityAction.DOCUMENT_REMOVED,
        ActivityAction.ARCHIVE_EXPORTED,
    ),
    ActivityCategory.PAYMENTS: (
        ActivityAction.ORDER_CREATED,
        ActivityAction.ORDER_APPROVED,
        ActivityAction.ORDER_REJECTED,
        ActivityAction.ORDER_CANCELLED,
        ActivityAction.ORDER_EXPIRED,
        ActivityAction.ORDER_PAID,
        ActivityAction.STATEMENT_UPLOADED,
    ),
    ActivityCategory.AUTHORITIES: (
        ActivityAction.REPORT_FILED,
        ActivityAction.REPORT_RETRACTED,
        ActivityAction.DEMAND_RECEIVED,
        ActivityAction.DEMAND_ANSWERING,
        ActivityAction.DEMAND_CLOSED,
    ),
    ActivityCategory.COMPANY: (
        ActivityAction.ACCESS_GRANTED,
        ActivityAction.ACCESS_REVOKED,
        ActivityAction.COMPANY_ACTIVATED,
        ActivityAction.COMPANY_SUSPENDED,
        ActivityAction.TAX_REGIME_CHANGED,
        ActivityAction.BECAME_EMPLOYER,
    ),
}
