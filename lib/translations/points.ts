export const points = {
  en: {
    title: 'Points',
    count_one: '{{count}} point',
    count_other: '{{count}} points',
    unit_one: 'point',
    unit_other: 'points',
    inShort: '{{percent}}% back on every order · 1\u00a0point\u00a0=\u00a01\u00a0₽',
    rules:
      'When an order is delivered, {{earn}}% of what you paid for food comes back as points. A point is a ruble, and points pay for up to {{cap}}% of your food.',
    history: 'Points history',
    seeAll: 'See all',
    none: 'No points yet',
    noneHint: 'Your first points arrive with your first delivered order.',
    kind: {
      earn: 'Earned',
      spend: 'Spent',
      refund: 'Returned',
    },
  },
  ru: {
    title: 'Баллы',
    count_one: '{{count}} балл',
    count_few: '{{count}} балла',
    count_many: '{{count}} баллов',
    unit_one: 'балл',
    unit_few: 'балла',
    unit_many: 'баллов',
    inShort: '{{percent}}% с каждого заказа · 1\u00a0балл\u00a0=\u00a01\u00a0₽',
    rules:
      'После доставки возвращаем баллами {{earn}}% от оплаченного за блюда. Балл равен рублю, баллами можно оплатить до {{cap}}% стоимости блюд.',
    history: 'История баллов',
    seeAll: 'Все',
    none: 'Баллов пока нет',
    noneHint: 'Первые баллы придут с первым доставленным заказом.',
    kind: {
      earn: 'Начислено',
      spend: 'Списано',
      refund: 'Возврат',
    },
  },
} as const;
