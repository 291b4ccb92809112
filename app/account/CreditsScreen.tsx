import type { ReactNode } from 'react';
import { Body, Screen, Section } from '~/components/Screen';
import { Row, Rows } from '~/components/ui';
import { useAction } from '~/hooks/useAction';
import { useServices } from '~/services';

const CREDITS = {
  Wind: [
    {
      title: 'Open-Meteo.com',
      detail: 'Forecasts and past hours. CC BY 4.0.',
      url: 'https://open-meteo.com',
    },
    {
      title: 'OpenWindMap',
      detail: 'Readings © contributors of the OpenWindMap wind network. Community License.',
      url: 'https://openwindmap.org',
    },
    {
      title: 'NOAA Aviation Weather Center',
      detail: 'Airport readings (METAR).',
      url: 'https://aviationweather.gov',
    },
    {
      title: 'NOAA National Data Buoy Center',
      detail: 'Buoy and coastal readings.',
      url: 'https://www.ndbc.noaa.gov',
    },
  ],
  Spots: [
    {
      title: 'OpenStreetMap',
      detail: 'Spots and shorelines © OpenStreetMap contributors. ODbL 1.0.',
      url: 'https://www.openstreetmap.org/copyright',
    },
    { title: 'GeoNames', detail: 'Towns. CC BY 4.0.', url: 'https://www.geonames.org' },
  ],
  App: [
    {
      title: 'Garmin',
      detail: 'Sessions, insights, rankings and guides derive in part from Garmin device data.',
      url: 'https://www.garmin.com',
    },
    {
      title: 'Inter',
      detail: 'Typeface by the Inter Project Authors. SIL Open Font License 1.1.',
      url: 'https://github.com/rsms/inter',
    },
    { title: 'Lucide', detail: 'Icons. ISC License.', url: 'https://lucide.dev/license' },
    { title: 'Expo and React Native', detail: 'MIT License.', url: 'https://github.com/expo/expo' },
    {
      title: 'Firebase JavaScript SDK',
      detail: 'Apache License 2.0.',
      url: 'https://github.com/firebase/firebase-js-sdk',
    },
  ],
};

export function CreditsScreen(): ReactNode {
  const openLink = useAction(useServices().device.openLink);
  return (
    <Screen title='Credits and licences'>
      <Body>
        {Object.entries(CREDITS).map(([heading, credits]) => (
          <Section key={heading} title={heading}>
            <Rows>
              {credits.map(({ url, ...row }) => (
                <Row key={url} {...row} onPress={() => openLink.run(url)} />
              ))}
            </Rows>
          </Section>
        ))}
      </Body>
    </Screen>
  );
}
