"""The push notifications of orders."""

from dataclasses import replace

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.notifications.models import NotificationChannel
from serba.notifications.service import NotificationTemplate, format_rupiah, queue_notification
from serba.orders.models import Order
from serba.orders.rules import OFFER_TIMEOUT
from serba.orders.values import CancelCause, OrderStatus
from serba.pricing.schemas import OrderKind

type Texts = tuple[str, str]


def create_customer_template(indonesian: Texts, english: Texts) -> NotificationTemplate:
    return NotificationTemplate(NotificationChannel.ORDERS, "Tracking", indonesian, english)


def create_driver_template(indonesian: Texts, english: Texts) -> NotificationTemplate:
    return NotificationTemplate(NotificationChannel.ORDERS, "DriverMode", indonesian, english)


STATUS_TEMPLATES = {
    OrderStatus.ACCEPTED: create_customer_template(
        ("Pengemudi ditemukan", "{driver} ({plate}) menuju {pickup}."),
        ("Driver found", "{driver} ({plate}) is heading to {pickup}."),
    ),
    OrderStatus.ARRIVED_PICKUP: create_customer_template(
        ("{driver} sudah sampai", "{plate} menunggu di {pickup}."),
        ("{driver} has arrived", "{plate} is waiting at {pickup}."),
    ),
    OrderStatus.COMPLETED: create_customer_template(
        ("Pesanan selesai", "Totalnya {total}. Beri nilai untuk {driver}, yuk."),
        ("Order completed", "The total was {total}. How was {driver}?"),
    ),
    OrderStatus.SEARCHING: create_customer_template(
        ("Mencari pengemudi lain", "Pengemudimu berhalangan. Kami carikan penggantinya."),
        ("Finding another driver", "Your driver can't make it. We're looking for another."),
    ),
    OrderStatus.NO_DRIVER: create_customer_template(
        ("Belum ada pengemudi", "Kamu tidak dikenai biaya. Coba pesan lagi, ya."),
        ("No driver available", "You weren't charged. Please try again."),
    ),
}
PICKUP_TEMPLATES = {
    OrderKind.FOOD: create_customer_template(
        ("Makananmu sedang diantar", "{driver} menuju {dropoff}."),
        ("Your food is on its way", "{driver} is heading to {dropoff}."),
    ),
    OrderKind.COURIER: create_customer_template(
        ("Paketmu sudah diambil", "{driver} menuju {dropoff}."),
        ("Your parcel was picked up", "{driver} is heading to {dropoff}."),
    ),
}
CANCELLATION_TEMPLATES = {
    CancelCause.NO_SHOW: create_customer_template(
        ("Pesanan dibatalkan", "{driver} tidak menemukanmu di {pickup}. Kamu tidak dikenai biaya."),
        ("Order cancelled", "{driver} couldn't find you at {pickup}. You weren't charged."),
    ),
    CancelCause.RESTAURANT_REJECTED: create_customer_template(
        ("Pesanan dibatalkan", "{pickup} tidak bisa menerima pesananmu. Kamu tidak dikenai biaya."),
        ("Order cancelled", "{pickup} can't take your order. You weren't charged."),
    ),
    CancelCause.RESTAURANT_TIMEOUT: create_customer_template(
        ("Pesanan dibatalkan", "{pickup} tidak merespons. Kamu tidak dikenai biaya."),
        ("Order cancelled", "{pickup} didn't respond. You weren't charged."),
    ),
    CancelCause.OPERATOR: create_customer_template(
        ("Pesanan dibatalkan", "Tim Serba membatalkan pesananmu. Saldomu tidak terpotong."),
        ("Order cancelled", "The Serba team cancelled your order. Your balance wasn't charged."),
    ),
}
RESTAURANT_CONFIRMED = create_customer_template(
    ("Pesananmu sedang disiapkan", "{pickup} sudah menerima pesananmu."),
    ("Your food is being prepared", "{pickup} has confirmed your order."),
)
UNDER_REVIEW = create_customer_template(
    ("Ada kendala pada pesananmu", "Tim Serba sedang memeriksanya dan akan mengabarimu."),
    ("There's a problem with your order", "The Serba team is looking into it and will let you know."),
)
NEW_OFFER = replace(
    create_driver_template(
        ("Pesanan baru, {fare}", "Jemput di {pickup}."), ("New order, {fare}", "Pick up at {pickup}.")
    ),
    channel=NotificationChannel.OFFERS,
    lifetime=OFFER_TIMEOUT,
)
JOB_CANCELLED = create_driver_template(
    ("Pesanan dibatalkan", "Pesanan dari {pickup} dibatalkan."),
    ("Order cancelled", "The order from {pickup} was cancelled."),
)
JOB_REASSIGNED = create_driver_template(
    ("Pesanan dialihkan", "Pesanan dari {pickup} tidak ada kemajuan, jadi dialihkan ke pengemudi lain."),
    ("Order reassigned", "The order from {pickup} showed no progress, so it went to another driver."),
)
DROPOFF_CHANGED = create_driver_template(
    ("Tujuan berubah", "Tujuan baru: {dropoff}. Tarifnya jadi {fare}."),
    ("Drop-off changed", "New drop-off: {dropoff}. The fare is now {fare}."),
)
FOOD_READY = create_driver_template(
    ("Makanan siap diambil", "{pickup} sudah selesai menyiapkan pesanan."),
    ("The food is ready", "{pickup} has finished preparing the order."),
)
HANDOVER_CODE_WAIVED = create_driver_template(
    ("Kode tidak diperlukan lagi", "Tim Serba sudah memeriksa pesanan ini. Silakan lanjutkan."),
    ("The code is no longer needed", "The Serba team has checked this order. You can continue."),
)
TIP_RECEIVED = replace(
    create_driver_template(
        ("Kamu dapat tip {tip}", "Dari pesanan ke {dropoff}."), ("You got a {tip} tip", "From the order to {dropoff}.")
    ),
    screen="Earnings",
)


def get_template_values(order: Order) -> dict[str, str]:
    return {
        "driver": order.driver.name if order.driver else "",
        "plate": order.driver_plate or "",
        "pickup": order.pickup.text,
        "dropoff": order.dropoff.text,
        "fare": format_rupiah(order.fare),
        "total": format_rupiah(order.total),
        "tip": format_rupiah(order.tip or 0),
    }


def notify_customer(uow: UnitOfWork, order: Order, template: NotificationTemplate) -> None:
    screen_params = {"orderId": str(order.id)}
    queue_notification(uow, order.user_id, template, screen_params=screen_params, **get_template_values(order))


def notify_driver(uow: UnitOfWork, order: Order, template: NotificationTemplate) -> None:
    if order.driver_id:
        queue_notification(uow, order.driver_id, template, screen_params=None, **get_template_values(order))


def find_status_template(order: Order) -> NotificationTemplate | None:
    if order.cancel_cause:
        return CANCELLATION_TEMPLATES.get(order.cancel_cause)
    if order.status == OrderStatus.PICKED_UP:
        return PICKUP_TEMPLATES.get(order.kind)
    return STATUS_TEMPLATES.get(order.status)
