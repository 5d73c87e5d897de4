/** Fills the market quickly. Each copy is a minute older and a point heavier than the one before. */
export function copyListing(market, id, copies) {
  const same = `seller_id, status, species, shape, colour, clarity, treatment, origin, price,
    currency, market, photos, created_at, updated_at`;
  return market.query(
    `insert into listings (id, carat, published_at, ${same})
     select gen_random_uuid(), carat + n / 100.0, published_at - n * interval '1 minute', ${same}
     from listings, generate_series(1, $2::int) n where id = $1 returning id`,
    [id, copies],
  );
}
