"""A driver's earnings per day and per job."""

from collections.abc import Collection
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from serba.drivers.debt import get_debt_level
from serba.infrastructure.clock import get_day_start
from serba.infrastructure.pagination import Page, PageRequest, fetch_newest_first
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import UserAccount
from serba.orders.driver_schemas import DailyEarnings, EarningsResponse, EarningTotals, JobEarningResponse
from serba.orders.models import JobEarning, Order

DAYS_PER_WEEK = 7

JOBS_WITH_ORDERS = select(JobEarning).options(
    joinedload(JobEarning.order, innerjoin=True).load_only(
        Order.kind,
        Order.vehicle,
        Order.payment_method,
        Order.pickup_json,
        Order.dropoff_json,
        Order.distance_meters,
        Order.subtotal,
        Order.fare,
        Order.discount,
        raiseload=True,
    )
)


class JobAmounts(NamedTuple):
    earning: int
    tip: int
    cash_kept: int


def sum_jobs(jobs: Collection[JobAmounts]) -> EarningTotals:
    earning = sum(job.earning for job in jobs)
    tips = sum(job.tip for job in jobs)
    cash_kept = sum(job.cash_kept for job in jobs)
    return EarningTotals(
        job_count=len(jobs),
        earning=earning,
        tips=tips,
        total=earning + tips,
        cash_kept=cash_kept,
        wallet_change=earning + tips - cash_kept,
    )


async def group_week_jobs(uow: UnitOfWork, driver_id: UUID, today: date) -> dict[date, list[JobAmounts]]:
    timezone = uow.settings.timezone
    monday = today - timedelta(days=today.weekday())
    jobs_by_day: dict[date, list[JobAmounts]] = {monday + timedelta(days=index): [] for index in range(DAYS_PER_WEEK)}
    rows = await uow.session.execute(
        select(JobEarning.created_at, JobEarning.earning, JobEarning.tip, JobEarning.cash_kept).where(
            JobEarning.driver_id == driver_id,
            JobEarning.created_at >= get_day_start(monday, timezone),
            JobEarning.created_at < get_day_start(monday + timedelta(weeks=1), timezone),
        )
    )
    for created_at, earning, tip, cash_kept in rows:
        jobs_by_day[created_at.astimezone(timezone).date()].append(JobAmounts(earning, tip, cash_kept))
    return jobs_by_day


async def get_earnings(uow: UnitOfWork, driver_id: UUID) -> EarningsResponse:
    today = uow.today
    jobs_by_day = await group_week_jobs(uow, driver_id, today)
    account = await uow.session.get_one(UserAccount, driver_id)
    return EarningsResponse(
        today=sum_jobs(jobs_by_day[today]),
        week=sum_jobs([job for jobs in jobs_by_day.values() for job in jobs]),
        days=[
            DailyEarnings(**dict(sum_jobs(jobs)), date=day, is_today=day == today) for day, jobs in jobs_by_day.items()
        ],
        commission_debt=account.commission_debt,
        debt_level=get_debt_level(account.commission_debt),
    )


def serialize_job_earning(job: JobEarning) -> JobEarningResponse:
    order = job.order
    return JobEarningResponse(
        order_id=order.id,
        kind=order.kind,
        vehicle=order.vehicle,
        payment_method=order.payment_method,
        pickup_text=order.pickup.text,
        dropoff_text=order.dropoff.text,
        distance_km=order.distance_km,
        fare=order.fare,
        discount=order.discount,
        commission=order.fare - job.earning,
        earning=job.earning,
        tip=job.tip,
        total=job.earning + job.tip,
        cash_collected=order.cash_to_collect,
        cash_advanced=order.cash_to_advance,
        cash_kept=job.cash_kept,
        wallet_change=job.earning + job.tip - job.cash_kept,
        created_at=job.created_at,
    )


async def list_job_earnings(uow: UnitOfWork, driver_id: UUID, page: PageRequest) -> Page[JobEarningResponse]:
    statement = JOBS_WITH_ORDERS.where(JobEarning.driver_id == driver_id)
    jobs, next_cursor = await fetch_newest_first(uow.session, statement, JobEarning, page)
    return Page(items=[serialize_job_earning(job) for job in jobs], next_cursor=next_cursor)
