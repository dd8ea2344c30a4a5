/** The artwork of each bill category, in display order. Its providers and their rules come from the server. */
export const BILL_CATEGORIES = {
  mobile_credit: { illustration: "phone", icon: "phone-portrait", tone: "dramas" },
  electricity: { illustration: "electricity", icon: "flash", tone: "bills" },
  insurance: { illustration: "hospital", icon: "medkit", tone: "courier" },
  water: { illustration: "water", icon: "water", tone: "driver" },
  internet: { illustration: "globe", icon: "wifi", tone: "dramas" },
  gas: { illustration: "gas", icon: "flame", tone: "ride" },
  tv: { illustration: "television", icon: "tv", tone: "food" },
  emoney: { illustration: "card", icon: "card", tone: "driver" },
  game_voucher: { illustration: "gamepad", icon: "game-controller", tone: "bills" },
};
