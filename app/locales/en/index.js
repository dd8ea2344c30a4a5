import account from "./account.json";
import auth from "./auth.json";
import bills from "./bills.json";
import chat from "./chat.json";
import checkout from "./checkout.json";
import common from "./common.json";
import courier from "./courier.json";
import dramas from "./dramas.json";
import driver from "./driver.json";
import errors from "./errors.json";
import food from "./food.json";
import help from "./help.json";
import home from "./home.json";
import map from "./map.json";
import notifications from "./notifications.json";
import orders from "./orders.json";
import payments from "./payments.json";
import places from "./places.json";
import promos from "./promos.json";
import ride from "./ride.json";
import safety from "./safety.json";
import security from "./security.json";
import spending from "./spending.json";
import tracking from "./tracking.json";
import wallet from "./wallet.json";

export default {
  account,
  auth,
  bills,
  chat,
  checkout,
  common,
  courier,
  dramas,
  driver,
  errors,
  food,
  help,
  home,
  map,
  notifications,
  orders,
  payments,
  places,
  promos,
  ride,
  safety,
  security,
  spending,
  tracking,
  wallet,
};
