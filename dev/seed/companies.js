// Two fictional companies. A dimension maps each value to its relative frequency. An event applies to the lines that
// match `segment`, during the week that is `weekOffset` weeks before the last complete week of the first seeding.
export const COMPANIES = [
  {
    workspace: {
      name: 'US Retail',
      companyName: 'Ridgeway Outfitters',
      currency: 'USD',
      timeZone: 'America/Denver',
      platformUrl: 'https://bi.ridgeway.example',
    },
    randomSeed: 1,
    ordersPerDay: 200,
    annualGrowth: 0.11,
    // Sunday first.
    weekdayFactors: [1.1, 0.84, 0.86, 0.9, 0.96, 1.08, 1.26],
    season: { amplitude: 0.16, peakDayOfYear: 200 },
    orderDimensions: {
      Region: { West: 36, East: 27, Central: 21, South: 16 },
      Channel: { Online: 42, Store: 46, Marketplace: 12 },
      Segment: { Members: 38, Returning: 34, 'First-time': 28 },
    },
    categories: {
      Apparel: { frequency: 30, price: 54, costRatio: 0.57 },
      Footwear: { frequency: 18, price: 96, costRatio: 0.61 },
      Camping: { frequency: 16, price: 88, costRatio: 0.65 },
      Climbing: { frequency: 7, price: 72, costRatio: 0.63 },
      Cycling: { frequency: 8, price: 80, costRatio: 0.7 },
      Accessories: { frequency: 21, price: 22, costRatio: 0.48 },
    },
    events: [
      { weekOffset: 0, segment: { Region: 'West', Channel: 'Online' }, volumeFactor: 2.1 },
      { weekOffset: 0, segment: { Category: 'Camping' }, volumeFactor: 1.55 },
      { weekOffset: 4, segment: { Category: 'Footwear' }, costFactor: 1.3 },
      { weekOffset: 12, segment: { Channel: 'Marketplace' }, volumeFactor: 0 },
      { weekOffset: 18, segment: { Category: 'Apparel' }, volumeFactor: 1.7, priceFactor: 0.75 },
    ],
  },
  {
    workspace: {
      name: 'Europe Wholesale',
      companyName: 'Brennholt Coffee',
      currency: 'EUR',
      timeZone: 'Europe/Berlin',
    },
    randomSeed: 2,
    ordersPerDay: 80,
    annualGrowth: 0.06,
    weekdayFactors: [0, 1.55, 1.45, 1.4, 1.4, 1.2, 0],
    season: { amplitude: 0.12, peakDayOfYear: 340 },
    orderDimensions: {
      Region: { DACH: 34, France: 20, Benelux: 15, Nordics: 12, Iberia: 8, Italy: 6, Poland: 3, Baltics: 2 },
      Channel: { 'Field sales': 45, 'Web shop': 35, Distributors: 20 },
      Segment: { Cafés: 44, Hotels: 22, Offices: 20, Grocers: 14 },
    },
    categories: {
      'Espresso blends': { frequency: 38, price: 210, costRatio: 0.66 },
      'Single origins': { frequency: 20, price: 260, costRatio: 0.6 },
      'Filter coffee': { frequency: 22, price: 150, costRatio: 0.7 },
      Tea: { frequency: 12, price: 90, costRatio: 0.55 },
      Equipment: { frequency: 8, price: 340, costRatio: 0.8 },
    },
    events: [
      { weekOffset: 0, segment: { Category: 'Espresso blends' }, costFactor: 1.18 },
      { weekOffset: 6, segment: { Region: 'France' }, volumeFactor: 0.3 },
      { weekOffset: 15, segment: { Segment: 'Hotels' }, volumeFactor: 1.9 },
    ],
  },
];
