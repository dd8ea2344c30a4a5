"""The gateway and the biller. Their records are outside the cluster, so they show what money really moved."""

from random import Random

from dev.providers.biller_products import PRODUCTS
from tests.fixtures.provider_server import ProviderServer

DROPPED_REQUEST_RATE = 0.03
DROPPED_REPLY_RATE = 0.05


class UnreliableVendor(ProviderServer):
    def __init__(self, seed):
        super().__init__()
        self.random = Random(seed)
        self.charges = {}
        self.bill_payments = {}

    def create_reply(self, path, body):
        if path == "/products":
            return {"products": [product.model_dump() for product in PRODUCTS]}
        if self.random.random() < DROPPED_REQUEST_RATE:
            return None
        reply = self.apply_request(path, body)
        return None if self.random.random() < DROPPED_REPLY_RATE else reply

    def apply_request(self, path, body):
        reference = body["reference"]
        match path:
            case "/charges":
                self.charges[reference] = {"reference": reference, "status": "pending", "amount": body["amount"]}
                return {"paymentCode": "8808000000000001"}
            case "/charges/status":
                return self.charges[reference]
            case "/payments":
                status = self.random.choices(["success", "failed"], [85, 15])[0]
                result = self.bill_payments.setdefault(reference, {"reference": reference, "status": status})
                return self.random.choice([result, result | {"status": "pending"}])
            case "/payments/status":
                return self.bill_payments.get(reference, {"reference": reference, "status": "not_received"})
        raise ValueError(f"path={path} is not part of the workload")
