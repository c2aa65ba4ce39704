export const DATA_CREDITS = [
  {
    name: 'Mapping Museums',
    credit:
      'Birkbeck, University of London (www.mappingmuseums.org, doi:10.18743/DATA.00171), CC BY 4.0',
    url: 'https://www.mappingmuseums.org',
  },
  {
    name: 'OpenStreetMap',
    credit: '© OpenStreetMap contributors, ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {name: 'Wikidata', credit: 'Websites, CC0', url: 'https://www.wikidata.org'},
  {
    name: 'GeoNames',
    credit: 'Towns, villages and landmarks, CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    name: 'Ordnance Survey',
    credit:
      'Contains OS data © Crown copyright and database right 2025; Royal Mail data © Royal Mail copyright and database right 2025; National Statistics data © Crown copyright and database right 2025',
    url: 'https://www.ordnancesurvey.co.uk/products/code-point-open',
  },
  {
    name: 'UK boundary and Northern Ireland postcodes',
    credit:
      'Office for National Statistics and Food Standards Agency, Open Government Licence v3.0',
    url: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
  },
] as const;
