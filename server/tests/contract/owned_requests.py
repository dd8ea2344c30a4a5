"""A valid request for each operation that names a private resource, and the actors who may send it."""

from dataclasses import dataclass, field
from uuid import uuid4

from dev.logins import TEST_PIN
from tests.fixtures.orders import COURIER_CONTACTS
from tests.geo.grid_map import DROPOFF

CUSTOMER = ("customer",)
DRIVER = ("driver",)
OFFERED_DRIVER = ("offered_driver",)
PARTIES = ("customer", "driver")
RESTAURANT = ("restaurant",)


@dataclass
class OwnedRequest:
    """`path_ids` overrides the scenario's ids, which otherwise fill the path parameters by name."""

    allowed_actors: tuple[str, ...]
    body: dict | None = None
    path_ids: dict = field(default_factory=dict)


def list_account_requests(ids):
    bill = {"category": "electricity", "inquiryId": ids["inquiry_id"], "pin": TEST_PIN}
    return {
        "getStoredResponse": OwnedRequest(CUSTOMER),
        "updateAddress": OwnedRequest(CUSTOMER, {"label": "Kantor", **DROPOFF.model_dump()}),
        "deleteAddress": OwnedRequest(CUSTOMER),
        "getTransaction": OwnedRequest(CUSTOMER),
        "getPaymentReceipt": OwnedRequest(CUSTOMER),
        "getTopup": OwnedRequest(CUSTOMER),
        "createBillPayment": OwnedRequest(CUSTOMER, bill),
        "getBillPayment": OwnedRequest(CUSTOMER),
        "deleteSavedBill": OwnedRequest(CUSTOMER),
        "getSupportSubject": OwnedRequest(PARTIES, path_ids={"subject_id": ids["order_id"]}),
        "createTicket": OwnedRequest(PARTIES, {"subjectId": ids["order_id"], "reason": "other", "text": "Tolong"}),
        "getTicket": OwnedRequest(CUSTOMER),
        "sendTicketMessage": OwnedRequest(CUSTOMER, {"text": "Halo"}),
        "markTicketRead": OwnedRequest(CUSTOMER),
    }


def list_partner_requests(ids):
    food_order = {"order_id": ids["food_order_id"]}
    return {
        "getPartnerOrder": OwnedRequest(RESTAURANT, path_ids=food_order),
        "confirmPartnerOrder": OwnedRequest(RESTAURANT, path_ids=food_order),
        "markPartnerOrderReady": OwnedRequest(RESTAURANT, path_ids=food_order),
        "rejectPartnerOrder": OwnedRequest(RESTAURANT, {"reason": "Habis"}, food_order),
        "updatePartnerMenuItem": OwnedRequest(RESTAURANT, {"price": 26_000}),
    }


def list_order_requests(ids):
    """The requests that end the job or the order come last."""
    new_order = {"quoteId": ids["quote_id"], "paymentMethod": "cash", "courier": COURIER_CONTACTS}
    return {
        "createOrder": OwnedRequest(CUSTOMER, new_order),
        "getOrder": OwnedRequest(PARTIES),
        "getOrderRoute": OwnedRequest(PARTIES),
        "listMessages": OwnedRequest(PARTIES),
        "sendMessage": OwnedRequest(PARTIES, {"clientId": str(uuid4()), "text": "Halo"}),
        "markMessagesRead": OwnedRequest(PARTIES),
        "createDropoffQuote": OwnedRequest(CUSTOMER, {"dropoff": DROPOFF.model_dump()}),
        "changeDropoff": OwnedRequest(CUSTOMER, {"quoteId": ids["dropoff_quote_id"]}),
        "shareOrder": OwnedRequest(CUSTOMER),
        "revokeShareLink": OwnedRequest(CUSTOMER),
        "raiseSafetyAlert": OwnedRequest(CUSTOMER, {}),
        "rateOrder": OwnedRequest(CUSTOMER, {"rating": 5}),
        "tipOrder": OwnedRequest(CUSTOMER, {"amount": 5_000}),
        "acceptOffer": OwnedRequest(OFFERED_DRIVER),
        "declineOffer": OwnedRequest(OFFERED_DRIVER),
        "setJobStatus": OwnedRequest(DRIVER, {"status": "arrived_pickup"}),
        "reportNoShow": OwnedRequest(DRIVER),
        "reportJobProblem": OwnedRequest(DRIVER, {"problem": "breakdown"}),
        "cancelJob": OwnedRequest(DRIVER, {"reason": "Ban bocor"}),
        "cancelOrder": OwnedRequest(CUSTOMER, {}),
    }


def list_owned_requests(ids):
    return list_account_requests(ids) | list_partner_requests(ids) | list_order_requests(ids)
