import pytest
from hypothesis import given
from hypothesis import strategies as st

from serba.promos.models import Promo
from serba.promos.rules import calculate_discount

totals = st.integers(0, 20_000_000)
promos = st.builds(
    lambda pct, cap, min_spend: Promo(discount_pct=pct, max_discount=cap, min_spend=min_spend),
    st.integers(1, 100),
    st.integers(1, 1_000_000),
    st.integers(0, 500_000),
)


@pytest.mark.parametrize(
    ("total", "expected_discount"),
    [(19_999, 0), (20_000, 4_000), (20_004, 4_000), (20_005, 4_001), (74_999, 14_999), (75_005, 15_000)],
)
def test_discount_at_boundaries(total, expected_discount):
    promo = Promo(discount_pct=20, max_discount=15_000, min_spend=20_000)

    assert calculate_discount(promo, total) == expected_discount


@given(promos, totals)
def test_discount_never_exceeds_cap_or_percentage(promo, total):
    discount = calculate_discount(promo, total)

    assert 0 <= discount <= promo.max_discount
    assert discount * 100 <= total * promo.discount_pct


@given(promos, totals)
def test_eligible_discount_cannot_be_one_rupiah_larger(promo, extra_spend):
    total = promo.min_spend + extra_spend

    discount = calculate_discount(promo, total)

    assert discount == promo.max_discount or (discount + 1) * 100 > total * promo.discount_pct


@given(promos, totals, totals)
def test_larger_total_never_gets_smaller_discount(promo, total, increase):
    assert calculate_discount(promo, total + increase) >= calculate_discount(promo, total)
