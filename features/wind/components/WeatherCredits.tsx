import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CreditLink } from '~/components/CreditLink';
import type { Spot } from '~/domain/spot/spot';
import { useSpotWeather } from '../api/useSpotWeather';

export function ForecastCredit(): ReactNode {
  return <CreditLink label='Forecast by Open-Meteo.com, CC BY 4.0' url='https://open-meteo.com' />;
}

export function WeatherCredits({ spot }: { spot: Spot }): ReactNode {
  const source = useSpotWeather(spot).station?.source;
  return (
    <View className='gap-6 pt-1'>
      <ForecastCredit />
      {source === 'openWindMap' && (
        <CreditLink
          label='Reading © contributors of the OpenWindMap wind network'
          url='https://openwindmap.org'
        />
      )}
    </View>
  );
}
