"""The money rules in plain arithmetic. It imports nothing from the server, so that it can contradict it."""

from dataclasses import dataclass


@dataclass
class WalletModel:
    balance: int = 0
    held_amount: int = 0
    pending_topup_amount: int = 0
    sent_today: int = 0

    def can_receive(self, amount):
        return self.balance + self.held_amount + self.pending_topup_amount + amount <= 20_000_000

    def find_topup_refusal(self, amount):
        if amount < 10_000:
            return "topup_below_minimum"
        return None if self.can_receive(amount) else "balance_cap_exceeded"

    def find_spending_refusal(self, amount):
        return "insufficient_balance" if amount > self.balance else None

    def find_sending_refusal(self, amount):
        if amount < 10_000:
            return "amount_below_minimum"
        if amount > 10_000_000:
            return "amount_above_maximum"
        if self.sent_today + amount > 20_000_000:
            return "daily_limit_exceeded"
        return self.find_spending_refusal(amount)

    def find_transfer_refusal(self, recipient, amount):
        if refusal := self.find_sending_refusal(amount):
            return refusal
        if recipient is self:
            return "self_transfer"
        return None if recipient.can_receive(amount) else "recipient_cap_exceeded"

    def add_hold(self, amount):
        self.balance -= amount
        self.held_amount += amount
