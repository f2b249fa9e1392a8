// Made-up dives, written the way each app writes its own.

export const SUBSURFACE = `<divelog program='subsurface' version='3'>
<settings><divecomputerid model='Perdix' deviceid='a1' serial='SN-7'/></settings>
<divesites><site uuid=' b95' name='Café &amp; Corner' gps='7.135000 134.221000'/></divesites>
<dives>
<trip location='Palau'>
<dive number='599' rating='4' tags='boat, drift' divesiteid=' b95' date='2024-04-01' time='07:30:00' duration='62:30 min'>
  <buddy>, Ana, Ben</buddy>
  <notes>Sharks &#x1F988;
and a turtle</notes>
  <cylinder size='11.1 l' description='AL80' o2='32.0%' end='55.0 bar' />
  <cylinder size='12.0 l' description='Spare' o2='36.0%' />
  <cylinder o2='18.0%' he='45.0%' />
  <weightsystem weight='2.1 kg' />
  <weightsystem weight='4.2 kg' />
  <divecomputer model='Perdix' deviceid='a1'>
  <depth max='28.4 m' mean='15.2 m' />
  <event time='20:00 min' value='2949138' name='gaschange' />
  <sample time='0:10 min' depth='1.5 m' temp='29.0 C' pressure0='201.0 bar' />
  <sample time='20:00 min' depth='28.1 m' temp='26.5 C' ndl='5:00 min' pressure2='180.0 bar' />
  <sample time='64:00 min' depth='0.0 m' pressure0='58.0 bar' />
  </divecomputer>
  <divecomputer model='Backup'><depth max='29.0 m' /><sample time='0:20 min' depth='3.0 m' /></divecomputer>
</dive>
</trip>
<dive number='600' date='2024-04-02' duration='40:00 min'><divecomputer><depth max='12.0 m' /></divecomputer></dive>
<dive number='601' date='2024-04-03' time='10:00' duration='41:00 min'><divecomputer><depth max='13.0 m' /></divecomputer></dive>
</dives>
</divelog>`;

export const UDDF = `<?xml version="1.0" encoding="utf-8"?>
<uddf xmlns="http://www.streit.cc/uddf/3.2/" version="3.2.1">
<generator><name>Another log</name></generator>
<diver>
  <owner id="me"><equipment><divecomputer id="dc 1"><model>Teric</model><serialnumber>A63</serialnumber></divecomputer></equipment></owner>
  <buddy id="b1"><personal><firstname>Ana</firstname><lastname>Reyes</lastname></personal></buddy>
</diver>
<divesite><site id="Wall : North"><name>Wall</name><geography><latitude>-8.5</latitude><longitude>119.5</longitude></geography></site></divesite>
<profiledata><repetitiongroup id="g">
  <dive id="previous"><informationbeforedive/></dive>
  <dive id="d1">
    <informationbeforedive>
      <link ref=""/><link ref="b1"/><link ref="Wall : North"/><divenumber>12</divenumber>
      <datetime>2024-04-01T07:30:00.000+05:30</datetime>
    </informationbeforedive>
    <tankdata><link ref="ean"/><tankvolume>0.0111</tankvolume><tankpressurebegin>2E+07</tankpressurebegin></tankdata>
    <tankdata><tankpressurebegin>0</tankpressurebegin><tankpressureend>0</tankpressureend></tankdata>
    <samples>
      <waypoint><depth>1</depth><divetime>0</divetime><switchmix ref="ean"/><temperature>301.15</temperature></waypoint>
      <waypoint><depth>18</depth><divetime>600.00</divetime><tankpressure ref="T1">6.5E6</tankpressure><temperature>273.15</temperature></waypoint>
      <waypoint><depth>6</depth><divetime>1200</divetime><switchmix ref="deco"/></waypoint>
    </samples>
    <informationafterdive>
      <greatestdepth>18.4</greatestdepth><averagedepth>0</averagedepth><diveduration>1150</diveduration><visibility>20</visibility>
      <notes><para>Gear: </para><para>Calm</para><para>Clear</para></notes>
      <equipmentused><leadquantity>3</leadquantity><link ref="dc 1"/></equipmentused>
    </informationafterdive>
  </dive>
</repetitiongroup></profiledata>
<gasdefinitions><mix id="idle"><o2>0.21</o2></mix><mix id="ean"><o2>0.32</o2></mix><mix id="deco"><o2>0.5</o2></mix></gasdefinitions>
<divetrip><trip id="t"><name>Komodo</name><trippart><relateddives><link ref="d1"/></relateddives></trippart></trip></divetrip>
</uddf>`;

export const MACDIVE = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE dives SYSTEM "macdive_logbook.dtd">
<dives><units>Imperial</units><schema>2.2.0</schema>
<dive>
  <date>2023-06-10 09:05:00</date><diveNumber>7</diveNumber><computer>Veo</computer><serial>991</serial>
  <maxDepth>100.00</maxDepth><averageDepth>0.00</averageDepth><duration>2700</duration><tempLow>77.00</tempLow>
  <visibility>50 ft</visibility><weight>10</weight><notes><![CDATA[<b>Big</b> & blue]]></notes>
  <site><country>USA</country><name>Molasses</name><lat>0.00000</lat><lon>0.00000</lon></site>
  <tags><tag>reef</tag></tags><types><type>Boat</type></types><buddies><buddy>Ben</buddy><buddy> </buddy></buddies>
  <gear><item><name>Mask</name></item></gear>
  <gases><gas><pressureStart>3000</pressureStart><pressureEnd>0.00</pressureEnd><oxygen>32</oxygen><double>0</double>
    <tankSize>77.4</tankSize><workingPressure>3000</workingPressure><duration>45</duration><tankName>AL80</tankName></gas></gases>
  <samples><sample><time>30.00</time><depth>10.00</depth><pressure>0.00</pressure><temperature>0.00</temperature></sample></samples>
</dive></dives>`;

export const SHEARWATER = `<?xml version="1.0" encoding="utf-16"?>
<dive version="3"><diveLog><number>45</number><imperialUnits>true</imperialUnits><startDate>8/15/2021 1:46:09 PM</startDate>
<maxDepth>100</maxDepth><maxTime>1200</maxTime><computerSerial>36EC</computerSerial><startSurfacePressure>1010</startSurfacePressure>
<diveLogRecords>
<diveLogRecord><currentTime>10000</currentTime><currentDepth>10</currentDepth><fractionO2>0.319999993</fractionO2><waterTemp>77</waterTemp>
<tank0pressurePSI>AI ist aus</tank0pressurePSI><tank1pressurePSI>2900.755</tank1pressurePSI></diveLogRecord>
<diveLogRecord><currentTime>1210000</currentTime><currentDepth>50</currentDepth><fractionO2>0.32</fractionO2><waterTemp>68</waterTemp></diveLogRecord>
</diveLogRecords></diveLog></dive>`;

export const DL7 = [
  'FSH|^~<>{}|APP|ZXU|20220319020257|',
  'ZRH|^~<>{}|MODEL|4711|FSWG|ThFt|F|PSIA|CF|',
  'ZAR{',
  '<AQUALUNG>',
  '<LOCATION>GPS=[17.5,-87.75],DIVESITE=[Hol Chan, south],LOCNAME=[Belize]</LOCATION>',
  '<TANK>CYLNAME=[Alu 80],CYLSIZE=77.4CU FT,WORKINGPRESSURE=3000PSI,STARTPRESSURE=0,ENDPRESSURE=0,FO2=20</TANK>',
  '</AQUALUNG>',
  '}',
  'ZDH|1|8|I|Q1S|20150817234200|82.0||FO2|',
  'ZDP{',
  '|0.067|10|2.32|||||77||2900.755|',
  '|1.00|50|',
  '|1.00|0|0|0|0|0|0|0|0|0|',
  '|2.00|20||||||68||1450.377|',
  'ZDP}',
  'ZDT|1|8|50.0|20150818002700|0.000000|1450|',
  'ZDH|2|9|I|Q1S|20150818100000||||',
  'ZDT|2|9|30|20150818103000|||',
].join('\r');

const at = (seconds) => ({ TimeISO8601: `2025-01-13T11:05:${seconds}.170+05:00` });

export const SUUNTO = JSON.stringify({
  DeviceLog: {
    Header: {
      DateTime: '2025-01-13T11:05:00.170+05:00',
      DiveTime: 3011.3,
      Duration: 3312.1,
      Depth: { Max: 23.4 },
      Temperature: { Max: 301.15, Min: 302.15 },
      Device: { Name: 'Porvoo', SerialNumber: '2588' },
    },
    Samples: [
      { Temperature: 302.15, ...at(10) },
      {
        Depth: 3.5,
        Cylinders: [
          { GasNumber: 0, Pressure: 2e7 },
          { GasNumber: 1, Pressure: null },
        ],
        ...at(20),
      },
      { Latitude: 0.05, Longitude: 1.25, ...at(30) },
    ],
  },
});

export const RECORD = JSON.stringify({
  serial: 'DC-1',
  startAt: '2024-04-01T07:30:00+09:00',
  samples: [
    { tSec: 0, depthM: 0, tempC: 2 },
    { tSec: 900, depthM: 18, tempC: 0 },
    { tSec: 2700, depthM: 0 },
  ],
});
