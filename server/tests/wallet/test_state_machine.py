"""Random sequences of wallet operations must leave PostgreSQL and an independent model in the same state."""

import asyncio
from itertools import count

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    consumes,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from serba.bills.tasks import refresh_products
from serba.infrastructure.errors import ApiError
from serba.infrastructure.unit_of_work import open_unit_of_work
from serba.wallet.service import get_wallet
from tests.wallet import deletion_operations, support_operations
from tests.wallet import wallet_operations as operations
from tests.wallet.wallet_model import WalletModel

INITIAL_BALANCES = [0, 9_000_000, 19_000_000]
user_indexes = st.integers(0, len(INITIAL_BALANCES) - 1)
amounts = st.sampled_from([9_999, 10_000, 1_000_000, 9_000_000, 10_000_000, 10_000_001]) | st.integers(1, 10_000_000)
BILL_TOTAL = 102_500
refund_amounts = st.sampled_from([1, BILL_TOTAL // 2, BILL_TOTAL, BILL_TOTAL + 1])
results = st.sampled_from(["success", "failed"])
phone_suffixes = count()


class WalletMachine(RuleBasedStateMachine):
    topups = Bundle("topups")
    holds = Bundle("holds")
    withdrawals = Bundle("withdrawals")
    tickets = Bundle("tickets")
    deletions = Bundle("deletions")

    def __init__(self, resources, loop):
        super().__init__()
        self.resources = resources
        self.loop = loop
        self.models = [WalletModel(balance) for balance in INITIAL_BALANCES]
        self.deletion_models = {}
        self.user_ids = [
            self.run_operation(operations.register_user, f"+62813{next(phone_suffixes):08}", balance)
            for balance in INITIAL_BALANCES
        ]

    def run_operation(self, operation, *arguments, expected_refusal=None):
        """Run `operation` in its own transaction, and assert that it is refused exactly when the model refuses."""

        async def run_transaction():
            async with open_unit_of_work(self.resources) as uow:
                return await operation(uow, *arguments)

        result = refusal = None
        try:
            result = asyncio.run_coroutine_threadsafe(run_transaction(), self.loop).result()
        except ApiError as error:
            refusal = error.code
        assert refusal == expected_refusal
        return result

    @rule(target=topups, index=user_indexes, amount=amounts)
    def create_topup(self, index, amount):
        model = self.models[index]
        refusal = model.find_topup_refusal(amount)
        topup_id = self.run_operation(operations.create_topup, self.user_ids[index], amount, expected_refusal=refusal)
        if refusal:
            return multiple()
        model.pending_topup_amount += amount
        return {"id": topup_id, "model": model, "amount": amount, "status": "pending"}

    @rule(topup=topups, status=results)
    def finish_topup(self, topup, status):
        self.run_operation(operations.finish_topup, topup["id"], topup["amount"], status)
        if topup["status"] == "pending":
            topup["model"].pending_topup_amount -= topup["amount"]
        if topup["status"] != "success":
            topup["status"] = status
            topup["model"].balance += topup["amount"] if status == "success" else 0

    @rule(sender_index=user_indexes, recipient_index=user_indexes, amount=amounts)
    def send_transfer(self, sender_index, recipient_index, amount):
        sender, recipient = self.models[sender_index], self.models[recipient_index]
        refusal = sender.find_transfer_refusal(recipient, amount)
        user_ids = self.user_ids[sender_index], self.user_ids[recipient_index]
        self.run_operation(operations.send_transfer, *user_ids, amount, expected_refusal=refusal)
        if not refusal:
            sender.balance -= amount
            sender.sent_today += amount
            recipient.balance += amount

    @rule(target=holds, index=user_indexes, amount=amounts)
    def create_hold(self, index, amount):
        model = self.models[index]
        refusal = model.find_spending_refusal(amount)
        hold_id = self.run_operation(operations.create_hold, self.user_ids[index], amount, expected_refusal=refusal)
        if refusal:
            return multiple()
        model.add_hold(amount)
        return {"id": hold_id, "model": model, "amount": amount}

    @rule(hold=consumes(holds))
    def capture_hold(self, hold):
        self.run_operation(operations.capture_hold, hold["id"])
        hold["model"].held_amount -= hold["amount"]

    @rule(hold=consumes(holds))
    def release_hold(self, hold):
        self.run_operation(operations.release_hold, hold["id"])
        hold["model"].add_hold(-hold["amount"])

    @rule(index=user_indexes, amount=amounts)
    def credit_refund(self, index, amount):
        self.run_operation(operations.credit_refund, self.user_ids[index], amount)
        self.models[index].balance += amount

    @rule(index=user_indexes, amount=st.integers(1_000, 100_000))
    def send_tip(self, index, amount):
        refusal = self.models[index].find_spending_refusal(amount)
        self.run_operation(
            operations.send_tip, self.user_ids[index], self.user_ids[index - 1], amount, expected_refusal=refusal
        )
        if not refusal:
            self.models[index].balance -= amount
            self.models[index - 1].balance += amount

    @rule(index=user_indexes, amount=amounts)
    def pay_merchant(self, index, amount):
        refusal = "amount_above_maximum" if amount > 10_000_000 else self.models[index].find_spending_refusal(amount)
        self.run_operation(operations.pay_merchant, self.user_ids[index], amount, expected_refusal=refusal)
        if not refusal:
            self.models[index].balance -= amount

    @rule(target=withdrawals, index=user_indexes, amount=amounts)
    def create_withdrawal(self, index, amount):
        model = self.models[index]
        refusal = model.find_sending_refusal(amount)
        withdrawal_id = self.run_operation(
            operations.create_withdrawal, self.user_ids[index], amount, expected_refusal=refusal
        )
        if refusal:
            return multiple()
        model.add_hold(amount)
        model.sent_today += amount
        return {"id": withdrawal_id, "model": model, "amount": amount, "is_pending": True}

    @rule(withdrawal=withdrawals, status=results)
    def finish_withdrawal(self, withdrawal, status):
        model, amount = withdrawal["model"], withdrawal["amount"]
        self.run_operation(operations.finish_withdrawal, withdrawal["id"], amount, status)
        if withdrawal["is_pending"] and status == "success":
            model.held_amount -= amount
        elif withdrawal["is_pending"]:
            model.add_hold(-amount)
            model.sent_today -= amount
        withdrawal["is_pending"] = False

    @rule(target=tickets, index=user_indexes, status=results)
    def pay_and_report_bill(self, index, status):
        model = self.models[index]
        refusal = model.find_spending_refusal(BILL_TOTAL)
        ticket_id = self.run_operation(
            support_operations.pay_and_report_bill, self.user_ids[index], status, expected_refusal=refusal
        )
        if refusal:
            return multiple()
        paid_amount = BILL_TOTAL if status == "success" else 0
        model.balance -= paid_amount
        return {"id": ticket_id, "model": model, "refundable_amount": paid_amount}

    @rule(ticket=tickets, amounts=st.lists(refund_amounts, min_size=1, max_size=3))
    def refund_ticket(self, ticket, amounts):
        for amount in amounts:
            refusal = "refund_exceeds_payment" if amount > ticket["refundable_amount"] else None
            self.run_operation(support_operations.refund_ticket, ticket["id"], amount, expected_refusal=refusal)
            if not refusal:
                ticket["refundable_amount"] -= amount
                ticket["model"].balance += amount

    @rule(target=deletions, balance=st.sampled_from([0, 7_500]), late_amount=st.sampled_from([0, 20_000]))
    def request_deletion(self, balance, late_amount):
        """A new user forfeits `balance`, and then receives `late_amount`."""
        user_id = self.run_operation(operations.register_user, f"+62813{next(phone_suffixes):08}", balance)
        self.run_operation(deletion_operations.request_deletion, user_id, balance)
        if late_amount:
            self.run_operation(operations.credit_refund, user_id, late_amount)
        model = self.deletion_models[user_id] = WalletModel(balance + late_amount)
        return {"user_id": user_id, "model": model, "forfeit_amount": balance}

    @rule(deletion=deletions, amount=st.sampled_from([7_500, 20_000, 27_500]))
    def record_final_payout(self, deletion, amount):
        refusal = None if amount == deletion["model"].balance else "partial_payout"
        self.run_operation(
            deletion_operations.record_final_payout, deletion["user_id"], amount, expected_refusal=refusal
        )
        if not refusal:
            deletion["model"].balance = deletion["forfeit_amount"] = 0

    @rule(deletion=deletions)
    def erase_account(self, deletion):
        self.run_operation(deletion_operations.erase_account, deletion["user_id"])
        if deletion["model"].balance <= deletion["forfeit_amount"]:
            deletion["model"].balance = deletion["forfeit_amount"] = 0

    @invariant()
    def check_totals(self):
        wallets = [self.run_operation(get_wallet, user_id) for user_id in [*self.user_ids, *self.deletion_models]]
        models = [*self.models, *self.deletion_models.values()]
        expected_totals = [(model.balance, model.held_amount) for model in models]
        assert [(wallet.balance, wallet.held_amount) for wallet in wallets] == expected_totals


async def test_wallet_matches_model(resources):
    """The `resources` fixture then verifies the ledger of all sequences."""
    await refresh_products(resources)
    loop = asyncio.get_running_loop()
    # With 20 steps no user can exceed the rate limit of bank account inquiries.
    machine_settings = settings(max_examples=40, stateful_step_count=20, suppress_health_check=list(HealthCheck))

    # Hypothesis is synchronous, so it runs in a thread and submits each transaction to the test's event loop.
    await asyncio.to_thread(
        run_state_machine_as_test, lambda: WalletMachine(resources, loop), settings=machine_settings
    )
