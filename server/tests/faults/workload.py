"""The customers' operations. The seed and an operation's index decide its kind, user and amount."""

import json
from dataclasses import dataclass
from random import Random

from dev.logins import TEST_PIN
from serba.providers.signed_http import SIGNATURE_HEADER, sign_body
from tests.fixtures.provider_server import PROVIDER_SECRET
from tests.fixtures.users import SignedInUser
from tests.geo.grid_map import DROPOFF, PICKUP

WEIGHTS_BY_KIND = {"transfer": 45, "topup": 20, "bill": 10, "ride": 15, "food": 10}
CANCELLATION_RATE = 0.15
# A webhook can be lost, repeated, or delivered after the final one.
WEBHOOK_SEQUENCES = ([], ["final"], ["final"], ["final", "final"], ["final", "pending"], ["final", "failed"])


@dataclass
class Operation:
    index: int
    kind: str
    customer: SignedInUser
    random: Random
    request: dict | None = None
    # The body that acknowledged the operation; None for a refused one.
    result: dict | None = None

    @property
    def idempotency_key(self):
        return f"operation-{self.index}"


@dataclass
class Workload:
    network: object
    vendor: object
    seed: int
    customers: list
    credentials_by_user_id: dict
    partner: SignedInUser
    dish_id: str

    def __post_init__(self):
        self.operations = []

    async def run_next_operation(self):
        index = len(self.operations)
        random = Random(f"{self.seed}:{index}")
        [kind] = random.choices(list(WEIGHTS_BY_KIND), WEIGHTS_BY_KIND.values())
        operation = Operation(index, kind, random.choice(self.customers), random)
        self.operations.append(operation)
        runners = {
            "transfer": self.send_transfer,
            "topup": self.top_up_wallet,
            "bill": self.pay_bill,
            "ride": self.order_ride,
            "food": self.order_food,
        }
        await runners[kind](operation)

    async def submit_operation(self, operation, path, body):
        operation.request = body
        response = await self.network.send_as(operation.customer, "POST", path, body, operation.idempotency_key)
        if response.is_success:
            operation.result = response.json()
        else:
            self.network.counts[f"refused: {response.json()['code']}"] += 1

    async def resolve_refused_operations(self):
        """An abandoned attempt can commit after its retry was refused, so look the key up as the app does."""
        for operation in self.operations:
            if operation.result is None:
                path = f"/idempotency-keys/{operation.idempotency_key}"
                operation.result = (await self.network.send_as(operation.customer, "GET", path)).json().get("body")

    async def send_transfer(self, operation):
        recipient = operation.random.choice([user for user in self.customers if user is not operation.customer])
        body = {
            "recipientPhone": recipient.phone,
            "amount": operation.random.randrange(10_000, 50_000),
            "biometricCredential": self.credentials_by_user_id[operation.customer.id],
        }
        await self.submit_operation(operation, "/wallet/transfers", body)

    async def top_up_wallet(self, operation):
        body = {"amount": operation.random.randrange(10_000, 100_000), "method": "virtual_account"}
        await self.submit_operation(operation, "/wallet/topups", body)
        if operation.result is None:
            return
        charge = self.vendor.charges[operation.result["id"]]
        [charge["status"]] = operation.random.choices(["success", "failed"], [90, 10])
        for status in operation.random.choice(WEBHOOK_SEQUENCES):
            content = json.dumps(charge if status == "final" else charge | {"status": status}).encode()
            headers = {"Content-Type": "application/json", SIGNATURE_HEADER: sign_body(PROVIDER_SECRET, content)}
            await self.network.send_request("POST", "/webhooks/gateway/charges", content=content, headers=headers)

    async def pay_bill(self, operation):
        body = {"category": "electricity", "productCode": "pln_prepaid_20", "pin": TEST_PIN}
        await self.submit_operation(operation, "/bills/payments", body | {"customerNumber": f"14{operation.index:09}"})

    async def place_order(self, operation, quote):
        [payment_method] = operation.random.choices(["wallet", "cash"], [75, 25])
        await self.submit_operation(
            operation, "/orders", {"quoteId": quote["quoteId"], "paymentMethod": payment_method}
        )

    async def cancel_some_orders(self, operation):
        if operation.result and operation.random.random() < CANCELLATION_RATE:
            await self.network.send_as(operation.customer, "POST", f"/orders/{operation.result['id']}/cancel", {})

    async def order_ride(self, operation):
        body = {"pickup": PICKUP.model_dump(), "dropoff": DROPOFF.model_dump()}
        options = (await self.network.send_as(operation.customer, "POST", "/quotes/ride", body)).json()["options"]
        await self.place_order(operation, next(option for option in options if option["vehicle"] == "motorcycle"))
        await self.cancel_some_orders(operation)

    async def order_food(self, operation):
        items = [{"menuItemId": self.dish_id, "qty": operation.random.randint(1, 3)}]
        body = {"restaurantId": str(self.partner.id), "items": items, "dropoff": DROPOFF.model_dump()}
        quote = (await self.network.send_as(operation.customer, "POST", "/quotes/food", body)).json()
        await self.place_order(operation, quote)
        [answer] = operation.random.choices(["confirm", "reject", None], [87, 10, 3])
        if operation.result and answer:
            path = f"/partner/orders/{operation.result['id']}/{answer}"
            await self.network.send_as(self.partner, "POST", path, {"reason": "Habis"} if answer == "reject" else None)
        await self.cancel_some_orders(operation)
