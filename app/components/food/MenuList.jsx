import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ChipRow, EmptyState, QueryList } from "../ui";
import DishSheet from "./DishSheet";
import MenuDishRow from "./MenuDishRow";
import MenuHeader from "./MenuHeader";
import MenuSkeleton from "./MenuSkeleton";

const MenuList = ({ menuQuery, cart, topInset, onScroll, onFindRestaurants }) => {
  const { t } = useTranslation();
  const [chosenSection, setChosenSection] = useState(null);
  const [openDishId, setOpenDishId] = useState(null);
  const menu = menuQuery.data;
  const dishes = menu?.items ?? [];
  const sections = [...new Set(dishes.map((dish) => dish.section))];
  const section = sections.includes(chosenSection) ? chosenSection : null;
  const visibleDishes = (section ? [section] : sections).flatMap((name) =>
    dishes.filter((dish) => dish.section === name),
  );
  const openDish = dishes.find((dish) => dish.id === openDishId);

  const getUnavailableReason = (dish) => {
    if (!dish.available) return t("food.soldOutNotice");
    return menu.restaurant.isOpen ? undefined : t("errors.restaurant_closed");
  };

  const sectionOptions = [
    { value: null, label: t("food.all") },
    ...sections.map((name) => ({ value: name, label: name })),
  ];

  return (
    <>
      <QueryList
        query={{ ...menuQuery, data: menu && visibleDishes }}
        getGroupTitle={(dish) => dish.section}
        renderItem={({ item: dish }) => (
          <MenuDishRow
            dish={dish}
            line={cart.findLine(dish)}
            isRestaurantOpen={menu.restaurant.isOpen}
            onQuantityChange={(qty) => {
              cart.changeDish(dish, { qty });
            }}
            onPress={() => setOpenDishId(dish.id)}
          />
        )}
        header={
          <>
            <MenuHeader menu={menu} topInset={topInset} />
            {sections.length > 1 && <ChipRow options={sectionOptions} value={section} onChange={setChosenSection} />}
          </>
        }
        skeleton={<MenuSkeleton />}
        emptyState={
          <EmptyState
            illustration="plate"
            title={t("food.emptyMenu")}
            actionTitle={t("food.findRestaurants")}
            onActionPress={onFindRestaurants}
          />
        }
        onScroll={onScroll}
        contentContainerStyle={styles.content}
      />
      {openDish && (
        <DishSheet
          dish={openDish}
          line={cart.findLine(openDish)}
          unavailableReason={getUnavailableReason(openDish)}
          onSave={(changes) => cart.changeDish(openDish, changes)}
          onClose={() => setOpenDishId(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});

export default MenuList;
